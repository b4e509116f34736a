import { toCalendarDate } from '@laneworth/core/calendar';
import { ApiError } from '@laneworth/core/errors';
import { connectDatabase } from '@laneworth/server/db/connection';
import { databaseUrlSchema } from '@laneworth/server/settings';
import { sendMessage } from 'execa';
import { loadSampleMarket } from '../market/load';

// Runs as a subprocess, so that the API stays responsive while history loads.
// It sends one message to the launcher, once lookups work.

const connection = connectDatabase(databaseUrlSchema.parse(process.env.DATABASE_URL));
try {
  const { loadHistory } = await loadSampleMarket(connection, {
    today: toCalendarDate(new Date()),
    onProgress: (message) => console.log(`Sample market: ${message}`),
  });
  await sendMessage('ready');
  await loadHistory();
  console.log('Sample market: Complete. The app gets any new history at its next sync.');
} catch (error) {
  console.error(error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
} finally {
  await connection.pool.end();
}
