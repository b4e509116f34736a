export interface CrashReporter {
  recordError: (error: Error) => void;
}
