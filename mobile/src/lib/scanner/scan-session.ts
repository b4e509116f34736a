import { findVinCandidates, type VinCandidates } from '@laneworth/core/vin';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImageRecognizer } from '../../ports/scanner';
import { readPhoto } from './read-photo';

/** The camera reports barcodes one at a time, so a second VIN in view needs this long to arrive. */
export const BARCODE_WINDOW_MS = 400;

export type ScanState =
  | { status: 'aiming' | 'reading' | 'typing' }
  | { status: 'found'; vin: string }
  | { status: 'ambiguous'; vins: string[] }
  | { status: 'notFound'; nearMiss: string | null }
  | { status: 'failed' };

/** Resolves to the URI of a temporary image, or to null if the user canceled. */
export type PhotoSource = () => Promise<string | null>;

export interface ScanSession {
  store: StoreApi<ScanState>;
  scanPhoto: (getPhoto: PhotoSource) => Promise<void>;
  /** Takes the content of a barcode in the live preview. */
  addBarcode: (content: string) => void;
  /** Each of these also abandons the scan in progress. */
  startAiming: () => void;
  startTyping: () => void;
}

function toResultState({ vins, nearMiss }: VinCandidates): ScanState {
  const [vin] = vins;
  if (vin === undefined) return { status: 'notFound', nearMiss };
  return vins.length === 1 ? { status: 'found', vin } : { status: 'ambiguous', vins };
}

export function createScanSession(
  recognizer: ImageRecognizer,
  reportError: (error: unknown) => void,
): ScanSession {
  const store = createStore<ScanState>(() => ({ status: 'aiming' }));
  const barcodeVins = new Set<string>();
  let barcodeTimer: ReturnType<typeof setTimeout> | undefined;
  let photoController: AbortController | undefined;

  function enterState(state: ScanState): void {
    photoController?.abort();
    clearTimeout(barcodeTimer);
    barcodeTimer = undefined;
    barcodeVins.clear();
    store.setState(state, true);
  }

  async function scanPhoto(getPhoto: PhotoSource): Promise<void> {
    if (store.getState().status === 'reading') return;
    enterState({ status: 'reading' });
    photoController = new AbortController();
    const { signal } = photoController;
    try {
      const uri = await getPhoto();
      const candidates =
        uri &&
        (await readPhoto(recognizer, uri, signal).finally(() => recognizer.discardImage(uri)));
      if (!signal.aborted)
        enterState(candidates ? toResultState(candidates) : { status: 'aiming' });
    } catch (error) {
      // Leaving the screen unmounts the camera, which rejects a capture in progress.
      if (signal.aborted) return;
      reportError(error);
      enterState({ status: 'failed' });
    }
  }

  function addBarcode(content: string): void {
    if (store.getState().status !== 'aiming') return;
    for (const vin of findVinCandidates(content).vins) barcodeVins.add(vin);
    if (barcodeVins.size === 0) return;
    barcodeTimer ??= setTimeout(
      () => enterState(toResultState({ vins: [...barcodeVins], nearMiss: null })),
      BARCODE_WINDOW_MS,
    );
  }

  return {
    store,
    scanPhoto,
    addBarcode,
    startAiming: () => enterState({ status: 'aiming' }),
    startTyping: () => enterState({ status: 'typing' }),
  };
}
