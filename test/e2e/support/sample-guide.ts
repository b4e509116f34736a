import { readdirSync } from 'node:fs';
import path from 'node:path';
import { loadStyles } from '@laneworth/catalog';
import { createSampleMarket } from '@laneworth/dev/market';
import { getPastDate, type TestGuideData } from '../../support/test-guide';

const LINEUP_DIRECTORY = path.join(import.meta.dirname, '../../../catalog/lineups');
const MODEL_YEARS = [1981, 2014, 2015];

/** The real Chevrolet and Ford line-ups of three model years, with today's sample values. */
export function createSampleGuide(): TestGuideData {
  const filePaths = readdirSync(LINEUP_DIRECTORY)
    .filter((fileName) => /^(chevrolet|ford)/.test(fileName))
    .map((fileName) => path.join(LINEUP_DIRECTORY, fileName));
  const styles = loadStyles(filePaths).filter(({ year }) => MODEL_YEARS.includes(year));
  const market = createSampleMarket(styles);
  const date = getPastDate(0);
  return {
    styles,
    values: styles.map(({ id }, index) => ({
      styleId: id,
      date,
      figures: market.getFigures(index, date),
    })),
  };
}
