export const LIMITS = {
  amount: 999_999_999,
  /** One year, for any period or grace time. */
  minutes: 525_600,
  plate: 12,
  siteName: 60,
  footer: 200,
  note: 120,
  reason: 120,
  tariffName: 24,
} as const;
