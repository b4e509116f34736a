import path from 'node:path';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '../.cache');

/** The build of dev/backoffice, which the dev server serves at /admin. */
export const BACK_OFFICE_DIRECTORY = path.join(DATA_DIRECTORY, 'back-office');
