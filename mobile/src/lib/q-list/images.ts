export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales a size down, never up, so that its long edge is at most `maxEdge`. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
