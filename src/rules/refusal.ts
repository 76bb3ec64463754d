export type RefusalCode =
  | "noSite"
  | "currencyLocked"
  | "tariffUnavailable"
  | "tariffInUse"
  | "tariffNameTaken"
  | "lastActiveTariff"
  | "sessionMissing"
  | "notParked"
  | "notPaid"
  | "clockBeforeEntry"
  | "feeChanged"
  | "amountShort"
  | "entryInFuture"
  | "undoTooLate"
  | "newerDatabase";

/** A request that the rules do not allow. Nothing was changed. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}
