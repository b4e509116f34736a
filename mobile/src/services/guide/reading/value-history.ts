import type { CalendarDate } from '@laneworth/core/calendar';
import { readFigures, STYLES_PER_BLOCK, subtractStyleChange } from '@laneworth/core/sync';
import { decodeHex } from '../blobs';
import { PART_ID_SHIFT } from '../guide-schema';
import type { DailyFigures } from '../guide-types';
import type { ActiveVersion } from './entries';
import { selectStyles } from './style-query';

/** A day may have several parts, and at most one of them holds the block. */
const SELECT_DAILY_BLOCKS = `
  select date, hex(max(bytes)) as block
  from part left join block on key = (part.id << ${PART_ID_SHIFT}) + ?
  where kind = 'changes' and is_active group by date order by date desc`;

/** Starts from the current figures and undoes one day's change at a time. */
export async function getValueHistory(
  { database, state }: ActiveVersion,
  styleId: string,
): Promise<DailyFigures[]> {
  const { rows, matrix } = await selectStyles<number>(database, 'number', {
    condition: 'style.id = ?',
    parameters: [styleId],
  });
  const [styleNumber] = rows;
  const { values } = state.header;
  if (styleNumber === undefined || !values) return [];

  let figures = readFigures(matrix, 0);
  if (!state.hasHistory) return [{ date: values.valueDate, figures }];

  const days = await database.queryRows<{ date: CalendarDate; block: string }>(
    SELECT_DAILY_BLOCKS,
    [Math.floor(styleNumber / STYLES_PER_BLOCK)],
  );
  const history: DailyFigures[] = [];
  for (const { date, block } of days) {
    history.push({ date, figures });
    const hasChanged = subtractStyleChange(matrix, decodeHex(block), styleNumber);
    if (hasChanged) figures = readFigures(matrix, 0);
  }
  history.push({ date: values.firstDate, figures });
  return history.reverse();
}
