const SIZE_LENGTH = 4;
const HEADER_LENGTH = 8;
/** A box with this size field has its 64-bit size after its type. */
const LARGE_SIZE_MARKER = 1;
const LARGE_HEADER_LENGTH = 16;

const CONTAINER_TYPES = ['moov', 'trak'];
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

/**
 * Turns the metadata boxes of an MP4 or QuickTime file, which hold its location, into zeroed `free`
 * boxes. Nothing moves, so the sample offsets stay valid.
 */
export function eraseMp4Metadata(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  while (offset + LARGE_HEADER_LENGTH <= bytes.length) {
    const isLarge = view.getUint32(offset) === LARGE_SIZE_MARKER;
    const size = isLarge
      ? Number(view.getBigUint64(offset + HEADER_LENGTH))
      : view.getUint32(offset);
    const end = size === 0 ? bytes.length : offset + size;
    const typeBytes = bytes.subarray(offset + SIZE_LENGTH, offset + HEADER_LENGTH);
    const type = new TextDecoder().decode(typeBytes);
    const content = bytes.subarray(offset + (isLarge ? LARGE_HEADER_LENGTH : HEADER_LENGTH), end);

    if (CONTAINER_TYPES.includes(type)) eraseMp4Metadata(content);
    if (METADATA_TYPES.includes(type)) {
      new TextEncoder().encodeInto('free', typeBytes);
      content.fill(0);
    }
    offset = end;
  }
}
