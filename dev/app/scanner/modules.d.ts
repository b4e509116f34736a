// Metro turns the import of an asset into its URL. dev/metro.config.cjs lists the extensions.
declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.gz' {
  const url: string;
  export default url;
}

declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  export default function createCore(options: object): Promise<unknown>;
}

declare namespace NodeJS {
  interface Require {
    /** Makes Metro bundle the module as a web worker, and returns the bundle's URL. */
    unstable_resolveWorker: (moduleName: string) => string;
  }
}
