import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorMessage } from '../lib/errors';
import type { Connectivity } from '../ports/network';
import type { Preferences } from '../stores/preferences';
import type { Guide, GuideStatus, SyncProgress } from './guide/guide-types';
import type { SessionService } from './session';

export interface SyncState {
  status: 'idle' | 'running' | 'failed';
  /** Null until the first sync has made lookups possible. */
  guideStatus: GuideStatus | null;
  progress: SyncProgress | null;
  errorMessage: string | null;
}

export interface SyncController {
  store: StoreApi<SyncState>;
  /** Checks the account's status, then downloads. It joins a run in progress and never rejects. */
  runSync: (options?: { isCellularAllowed: boolean }) => Promise<void>;
  /** Aborts a download in progress, waits for its end, and prevents further ones. */
  stop: () => Promise<void>;
}

interface SyncDependencies {
  guide: Guide;
  session: SessionService;
  connectivity: StoreApi<Connectivity>;
  preferences: StoreApi<Preferences>;
  reportError: (error: unknown) => void;
  onGuideChange: () => void;
}

export function isWaitingForWifi(connectivity: Connectivity, isWifiOnly: boolean): boolean {
  return isWifiOnly && connectivity === 'cellular';
}

export async function createSyncController(
  dependencies: SyncDependencies,
): Promise<SyncController> {
  const { guide, session, connectivity, preferences, reportError, onGuideChange } = dependencies;
  const initialStatus = await guide.getStatus();
  // Signing out cleared the data that the last sync had brought.
  if (!initialStatus) preferences.setState({ lastSyncAt: null });
  const store = createStore<SyncState>(() => ({
    status: 'idle',
    guideStatus: initialStatus,
    progress: null,
    errorMessage: null,
  }));
  let isStopped = false;
  let isCellularAllowed = false;
  let activeRun: Promise<void> | null = null;
  let activeDownload: { abortController: AbortController; result: Promise<void> } | null = null;

  function isDownloadBlocked(): boolean {
    const { isWifiOnly } = preferences.getState();
    return (
      isStopped || (!isCellularAllowed && isWaitingForWifi(connectivity.getState(), isWifiOnly))
    );
  }

  async function downloadGuide(): Promise<void> {
    const abortController = new AbortController();
    function abortIfBlocked(): void {
      if (isDownloadBlocked()) abortController.abort();
    }
    const subscriptions = [
      connectivity.subscribe(abortIfBlocked),
      preferences.subscribe(abortIfBlocked),
    ];
    const result = guide.synchronize({
      signal: abortController.signal,
      onProgress: (progress) => store.setState({ progress }),
      onSwitch(guideStatus) {
        onGuideChange();
        store.setState({ guideStatus });
      },
    });
    activeDownload = { abortController, result };
    try {
      await result;
      preferences.setState({ lastSyncAt: new Date().toISOString() });
    } catch (error) {
      if (!abortController.signal.aborted) throw error;
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }

  async function performSync(): Promise<void> {
    store.setState({ status: 'running', errorMessage: null });
    try {
      await session.refreshProfile();
      const isApproved = session.store.getState().account?.profile?.status === 'approved';
      if (isApproved && !isDownloadBlocked()) await downloadGuide();
      store.setState({ status: 'idle', progress: null });
    } catch (error) {
      reportError(error);
      store.setState({ status: 'failed', progress: null, errorMessage: getErrorMessage(error) });
    } finally {
      activeRun = null;
      isCellularAllowed = false;
    }
  }

  return {
    store,
    runSync(options) {
      if (options?.isCellularAllowed) isCellularAllowed = true;
      activeRun ??= performSync();
      return activeRun;
    },
    async stop() {
      isStopped = true;
      activeDownload?.abortController.abort();
      await Promise.allSettled([activeDownload?.result]);
    },
  };
}
