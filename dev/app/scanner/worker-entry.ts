import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import coreWasmUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import 'tesseract.js/dist/worker.min.js';

// The worker script downloads its engine from a CDN unless this global is defined.
Object.assign(globalThis, {
  TesseractCore: (options: object) => createCore({ ...options, locateFile: () => coreWasmUrl }),
});
