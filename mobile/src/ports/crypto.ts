export interface CryptoProvider {
  createUuid: () => string;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
}
