import type { ComponentType } from 'react';
import type { CrashReporter } from './crash-reporter';
import type { CryptoProvider } from './crypto';
import type { Billing } from './entitlements';
import type { MediaAdapters } from './media';
import type { NetworkMonitor } from './network';
import type { ScannerAdapters } from './scanner';
import type { OpenSqlite } from './sqlite';
import type { KeyValueStorage } from './storage';

/** Everything that an entry point passes to `AppRoot`. */
export interface Adapters {
  apiUrl: string;
  openSqlite: OpenSqlite;
  deleteSqlite: (fileName: string) => Promise<void>;
  storage: KeyValueStorage;
  secrets: KeyValueStorage;
  crypto: CryptoProvider;
  network: NetworkMonitor;
  scanner: ScannerAdapters;
  media: MediaAdapters;
  crashReporter: CrashReporter;
  /** The time between syncs while the app stays open. The default is 15 minutes. */
  syncIntervalMs?: number;
  /** Without it, approval alone gives access. */
  billing?: Billing;
  /** Rendered below the sign-in button. */
  SignInAccessory?: ComponentType;
}
