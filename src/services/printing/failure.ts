export type PrintProblem =
  "noPrinter" | "noPermission" | "bluetoothOff" | "unreachable" | "outOfPaper" | "timedOut";

export class PrintFailure extends Error {
  constructor(
    readonly problem: PrintProblem,
    cause?: unknown,
  ) {
    super(problem, { cause });
  }
}

export function stopIfLate(deadline: AbortSignal): void {
  if (deadline.aborted) throw new PrintFailure("timedOut");
}
