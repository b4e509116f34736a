import { Readable } from 'node:stream';
import { toCalendarDate } from '@laneworth/core/calendar';
import type { ImportKind } from '@laneworth/core/imports';
import type { Database } from '../../db/connection';
import { exportFile, SAMPLE_TITLE } from '../imports';
import { getCurrentManifest } from '../sync/versions';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** The file of a sample database starts with a title row that says so. */
export async function* exportLabelledFile(db: Database, kind: ImportKind): AsyncGenerator<string> {
  const { isSample } = await getCurrentManifest(db);
  if (isSample) yield `${SAMPLE_TITLE}\n`;
  yield* exportFile(db, kind);
}

export async function openDownload(
  db: Database,
  kind: ImportKind,
): Promise<{ fileName: string; content: Readable }> {
  const { isSample } = await getCurrentManifest(db);

  async function* generateContent(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK;
    yield* exportLabelledFile(db, kind);
  }

  return {
    fileName: `${isSample ? 'sample-' : ''}${kind}-${toCalendarDate(new Date())}.csv`,
    content: Readable.from(generateContent(), { objectMode: false }),
  };
}
