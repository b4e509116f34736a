import { createStore, type StoreApi } from 'zustand/vanilla';
import { isExpectedError } from '../lib/errors';
import type { Adapters } from '../ports/adapters';
import type { CrashReporter } from '../ports/crash-reporter';
import type { GuideApi } from '../ports/guide-api';
import type { Connectivity, NetworkMonitor } from '../ports/network';
import { createHttpAccountsApi } from './api/accounts-api';
import { createHttpGuideApi } from './api/guide-api';
import { createHttpClient, type HttpClient } from './api/http-client';
import type { DeviceDatabase } from './db/device-database';
import type { Guide } from './guide/guide-types';
import { openGuide } from './guide/open-guide';
import { openUserDatabase } from './q-list/storage/user-database';
import { openSession, type SessionService } from './session';

const GUIDE_FILE_NAME = 'guide.db';
const SQLITE_CORRUPTION_PATTERN = /malformed|not a database/;

/** The services that exist whoever is signed in. */
export interface DeviceServices {
  adapters: Adapters;
  http: HttpClient;
  session: SessionService;
  guide: Guide;
  /** The users' own data, apart from the guide so that clearing values spares it. */
  userDatabase: DeviceDatabase;
  connectivity: StoreApi<Connectivity>;
  /** Sends a defect to the crash reporter, and ignores an expected failure. */
  reportError: (error: unknown) => void;
}

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (isExpectedError(error)) return;
  crashReporter.recordError(error instanceof Error ? error : new Error(String(error)));
}

async function watchConnectivity(network: NetworkMonitor): Promise<StoreApi<Connectivity>> {
  const initialConnectivity = await network.getConnectivity();
  const store = createStore(() => initialConnectivity);
  network.addListener((connectivity) => store.setState(connectivity));
  return store;
}

/** The guide is a copy of the server's data, so a corrupt file is replaced by the next sync. */
async function openOrRecreateGuide(
  { openSqlite, deleteSqlite, crypto }: Adapters,
  api: GuideApi,
): Promise<Guide> {
  const connection = await openSqlite(GUIDE_FILE_NAME);
  try {
    return await openGuide({ connection, api, crypto });
  } catch (error) {
    if (!SQLITE_CORRUPTION_PATTERN.test(String(error))) throw error;
    await connection.closeAsync();
    await deleteSqlite(GUIDE_FILE_NAME);
    return openGuide({ connection: await openSqlite(GUIDE_FILE_NAME), api, crypto });
  }
}

export async function openDeviceServices(adapters: Adapters): Promise<DeviceServices> {
  const { apiUrl, storage, secrets } = adapters;
  const reportError = (error: unknown): void =>
    reportUnexpectedError(adapters.crashReporter, error);

  const http = createHttpClient({
    baseUrl: apiUrl,
    getToken: () => session.getToken(),
    onAccessRefusal({ code }) {
      session.signOut(code === 'suspended' ? 'suspended' : 'refused').catch(reportError);
    },
  });
  const session: SessionService = await openSession({
    api: createHttpAccountsApi(http),
    storage,
    secrets,
  });
  const guide = await openOrRecreateGuide(adapters, createHttpGuideApi(http));
  // Databases open one after the other: of two concurrent first opens, one may look empty.
  const userDatabase = await openUserDatabase(await adapters.openSqlite('user.db'));
  const connectivity = await watchConnectivity(adapters.network);
  return { adapters, http, session, guide, userDatabase, connectivity, reportError };
}
