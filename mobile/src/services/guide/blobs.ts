// No query selects a blob for each row. Every result value costs a native call, and expo-sqlite's
// web worker returns blobs as views of memory that the next row overwrites. Small blobs are
// selected as hexadecimal text, and large ones are joined into a result of one row.

const CODE_OF_0 = '0'.charCodeAt(0);
const CODE_OF_A = 'A'.charCodeAt(0);
const LETTER_OFFSET = CODE_OF_A - 10;

/** Decodes the result of SQLite's `hex`, which is in upper case. */
export function decodeHex(text: string): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(text.length / 2);
  for (let index = 0; index < bytes.length; index++) {
    const high = text.charCodeAt(2 * index);
    const low = text.charCodeAt(2 * index + 1);
    bytes[index] =
      (high - (high < CODE_OF_A ? CODE_OF_0 : LETTER_OFFSET)) * 16 +
      (low - (low < CODE_OF_A ? CODE_OF_0 : LETTER_OFFSET));
  }
  return bytes;
}

/** An SQL aggregate that concatenates the blobs of `column`. It is null if there are no rows. */
export function buildBlobAggregate(column: string): string {
  return `cast(group_concat(${column}, '') as blob)`;
}
