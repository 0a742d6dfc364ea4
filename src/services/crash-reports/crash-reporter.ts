import { AppError } from '@contracts/errors';

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

/** An `AppError` is an expected refusal or connection failure, so it is not reported. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof AppError)) crashReporter.reportError(error);
}
