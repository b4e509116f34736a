import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../ports/crash-reporter';

/** A build without Firebase configuration files has no Firebase app, and logs instead. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) return { recordError: console.error };
  // Creating the instance also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
