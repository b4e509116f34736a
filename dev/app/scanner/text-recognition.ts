import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import type { Worker } from 'tesseract.js';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js';

let workerPromise: Promise<Worker> | undefined;

/** Each of the three paths defaults to a CDN. */
async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: require.unstable_resolveWorker('tesseract.js/dist/worker.min.js'),
      workerBlobURL: false,
      corePath: coreUrl,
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

export async function recognizeText(uri: string): Promise<string> {
  workerPromise ??= startWorker().catch((error: unknown) => {
    workerPromise = undefined;
    throw error;
  });
  const worker = await workerPromise;
  return (await worker.recognize(uri)).data.text;
}
