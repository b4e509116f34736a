import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { CryptoProvider } from '../ports/crypto';

export const expoCrypto: CryptoProvider = {
  createUuid: randomUUID,
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
