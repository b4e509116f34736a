import path from 'node:path';
import { LIGHT_PALETTE, MARK_PATHS } from '@laneworth/core/design';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';

// Renders the app icon, Android's adaptive icon and the splash image from the mark.

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const IMAGE_SIZE = 1024;

const lane = `<path d="${MARK_PATHS.join('')}" fill="${LIGHT_PALETTE.onAccent}"/>`;

function drawBackground(cornerRadius: number): string {
  return `<rect width="96" height="96" rx="${cornerRadius}" fill="${LIGHT_PALETTE.accentFill}"/>`;
}

const IMAGES = {
  'icon.png': drawBackground(0) + lane,
  'splash-icon.png': drawBackground(24) + lane,
  // Android masks everything outside the central 61% of an adaptive icon.
  'adaptive-icon.png': `<g transform="translate(19.2 19.2) scale(0.6)">${lane}</g>`,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, shapes] of Object.entries(IMAGES)) {
  await page.setContent(
    `<svg viewBox="0 0 96 96" style="position: fixed; inset: 0">${shapes}</svg>`,
  );
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
