import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { constants, gzipSync } from 'node:zlib';
import { CATALOG_DIRECTORY, VPIC_EXTRACT_PATH } from '../paths';
import { createExtract } from '../vpic/create-extract';

const CODE_MODULE_PATH = path.join(CATALOG_DIRECTORY, '../core/src/vin/manufacturer-codes.ts');

function formatCodeModule(codes: readonly string[]): string {
  const lines = codes.join(' ').replace(/(.{1,100})( |$)/g, '$1\n');
  return [
    "// Generated from NHTSA's vPIC by `npm run catalog -- extract`. Do not edit.",
    '',
    '/** Whitespace-separated. A 6-character code is VIN positions 1-3 and 12-14. */',
    `export const MANUFACTURER_CODES = \`\n${lines}\`;\n`,
  ].join('\n');
}

export function runExtract(databasePath: string): void {
  const extract = createExtract(databasePath);
  // Low-volume codes without light-vehicle schemas are thousands of trailer builders.
  const codes = extract.manufacturers
    .filter(({ code, schemas }) => code.length === 3 || schemas.length > 0)
    .map(({ code }) => code);
  writeFileSync(
    VPIC_EXTRACT_PATH,
    gzipSync(JSON.stringify(extract), { level: constants.Z_BEST_COMPRESSION }),
  );
  writeFileSync(CODE_MODULE_PATH, formatCodeModule(codes));
  console.log(`${Object.keys(extract.schemas).length} schemas, ${codes.length} manufacturer codes`);
}
