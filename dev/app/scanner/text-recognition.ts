import { findVinCandidates } from '@laneworth/core/vin';
import type { Bbox, Word, Worker } from 'tesseract.js';
import { getTesseractWorker } from './tesseract-worker';

/** About 17 characters, of which at least five are digits. */
const VIN_LIKE_WORD = /^(?=(\D*\d){5}).{15,21}$/;

/** In pixels. Tesseract's mistakes vary with the size of the text. */
const CROP_WIDTHS = [260, 300, 340, 220, 400, 480];
const CROP_MARGIN = { x: 6, y: 3 };

const SINGLE_LINE_OPTIONS: Record<string, string> = {
  tessedit_pageseg_mode: '7',
  tessedit_char_whitelist: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789',
};

function hasVin(text: string): boolean {
  return findVinCandidates(text).vins.length > 0;
}

function cropImage(image: ImageBitmap, { x0, y0, x1, y1 }: Bbox, width: number): OffscreenCanvas {
  const sourceWidth = x1 - x0 + 2 * CROP_MARGIN.x;
  const sourceHeight = y1 - y0 + 2 * CROP_MARGIN.y;
  const scale = width / sourceWidth;
  const canvas = new OffscreenCanvas(width, Math.ceil(sourceHeight * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(image, CROP_MARGIN.x - x0, CROP_MARGIN.y - y0);
  return canvas;
}

/** Returns the first reading of `word` that is a VIN, or empty text. */
async function rereadWord(worker: Worker, image: ImageBitmap, word: Word): Promise<string> {
  for (const width of CROP_WIDTHS) {
    const { data } = await worker.recognize(
      cropImage(image, word.bbox, width),
      SINGLE_LINE_OPTIONS,
    );
    if (hasVin(data.text)) return data.text;
  }
  return '';
}

/** Tesseract is trained on prose and often misreads a VIN, so such a word is read again by itself. */
export async function recognizeText(uri: string): Promise<string> {
  const worker = await getTesseractWorker();
  const blob = await (await fetch(uri)).blob();
  const { data } = await worker.recognize(blob, {}, { blocks: true });
  const misreadWords = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .filter(({ text }) => VIN_LIKE_WORD.test(text) && !hasVin(text));

  const image = await createImageBitmap(blob);
  const readings = [data.text];
  for (const word of misreadWords) readings.push(await rereadWord(worker, image, word));
  image.close();
  return readings.join('\n');
}
