export const VEHICLE_ICONS = [
  "motorbike",
  "car",
  "bike",
  "scooter",
  "van",
  "truck",
  "bus",
  "tractor",
] as const;
export type VehicleIcon = (typeof VEHICLE_ICONS)[number];

/** The part of a tariff that decides a fee. */
export interface Rates {
  firstPeriodMinutes: number;
  firstPeriodFee: number;
  nextPeriodMinutes: number;
  nextPeriodFee: number;
  graceMinutes: number;
  dailyCap: number | null;
  flatFee: boolean;
  lostTicketFee: number;
}

/** What the attendant edits, and what a session keeps as its snapshot. */
export interface TariffTerms extends Rates {
  name: string;
  icon: VehicleIcon;
}

export interface Tariff extends TariffTerms {
  id: string;
  active: boolean;
  sortOrder: number;
}

export function termsOf({ id, active, sortOrder, ...terms }: Tariff): TariffTerms {
  return terms;
}

const HOURLY = {
  firstPeriodMinutes: 60,
  nextPeriodMinutes: 60,
  graceMinutes: 5,
  dailyCap: null,
  flatFee: false,
};

export const defaultTariffs = (names: { motorbike: string; car: string }): TariffTerms[] => [
  {
    ...HOURLY,
    name: names.motorbike,
    icon: "motorbike",
    firstPeriodFee: 2000,
    nextPeriodFee: 1000,
    lostTicketFee: 10_000,
  },
  {
    ...HOURLY,
    name: names.car,
    icon: "car",
    firstPeriodFee: 5000,
    nextPeriodFee: 3000,
    lostTicketFee: 25_000,
  },
];
