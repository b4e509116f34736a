import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import type { Worker } from 'tesseract.js';

let workerPromise: Promise<Worker> | undefined;

/** `workerPath` and `langPath` default to a CDN. */
async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: require.unstable_resolveWorker('./worker-entry'),
      workerBlobURL: false,
      // tesseract.js appends a file name, and Metro's URL already has one. The fragment absorbs it.
      langPath: `${languageDataUrl}#`,
      cacheMethod: 'none',
      // If the language data fails to load, `createWorker` calls this and never settles.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // Tesseract would print its diagnostics as console errors.
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

export function getTesseractWorker(): Promise<Worker> {
  workerPromise ??= startWorker().catch((error: unknown) => {
    workerPromise = undefined;
    throw error;
  });
  return workerPromise;
}
