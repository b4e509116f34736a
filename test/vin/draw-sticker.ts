import type { Page } from '@playwright/test';
import bwipjs from 'bwip-js';

export interface Sticker {
  lines: string[];
  barcode?: { type: 'code39' | 'code128' | 'datamatrix' | 'qrcode'; content: string };
  /** Clockwise. */
  degrees?: number;
}

const IMAGE_SIZE = 960;

/** Text that every certification label has, and that must never be read as a VIN. */
const STANDARD_LINES = ['GVWR 3671LBS GAWR F 1973LBS', 'THIS VEHICLE CONFORMS TO ALL'];

async function drawBarcode({ barcode }: Sticker) {
  if (!barcode) return '';
  const scale = barcode.type.startsWith('code') ? 2 : 4;
  const png = await bwipjs.toBuffer({ bcid: barcode.type, text: barcode.content, scale });
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

/** Draws a door-jamb sticker in `page`, and returns it as a JPEG. */
export async function drawSticker(page: Page, sticker: Sticker) {
  await page.setViewportSize({ width: IMAGE_SIZE, height: IMAGE_SIZE });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center">
      <div style="rotate: ${sticker.degrees ?? 0}deg; font: 36px/1.6 'DejaVu Sans', sans-serif">
        ${[...STANDARD_LINES, ...sticker.lines].map((line) => `<div>${line}</div>`).join('')}
        ${await drawBarcode(sticker)}
      </div>
    </body>`);
  return page.screenshot({ type: 'jpeg', quality: 90 });
}
