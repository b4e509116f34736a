import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { ImportKind } from '@laneworth/core/imports';
import { checkFile, listDataColumnNames } from '@laneworth/server/services/imports/index';
import { describe, expect, it } from 'vitest';
import { createByteSource, getPastDate } from '../support/test-guide';

const HEADER = listDataColumnNames('values').join(',');
const ROW_A =
  'style-a,2025-01-05,21400,20150,18300,15900,17800,16750,15100,12850,16900,15250,12400';
const ROW_B = 'style-b,2025-01-05,4100,3550,2800,1975,2450,2025,1400,825,2050,1425,700';
const CLEAN = `${HEADER}\n${ROW_A}\n${ROW_B}\n`;

const checkCsv = (csv: string | Buffer, kind: ImportKind = 'values') =>
  text(checkFile(kind, createByteSource(csv)));
const listProblems = (csv: string | Buffer, kind?: ImportKind) =>
  checkCsv(csv, kind).then(
    () => [],
    (error) => error.problems,
  );
const mapCells = (transform: (cells: string[]) => string[], separator = ',') =>
  CLEAN.replace(/.+/g, (line) => transform(line.split(',')).join(separator));
const quoteCells = (cells: string[]) => cells.map((cell) => `"${cell}"`);

describe('a value file reads the same with', () => {
  it.each([
    ['no change', CLEAN],
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['pipes', CLEAN.replaceAll(',', '|')],
    ['a sep= line', `sep=~\n${CLEAN.replaceAll(',', '~')}`],
    ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', `${HEADER}\r\n${ROW_A}\n${ROW_B}\r`],
    ['no final line end', CLEAN.trimEnd()],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['title rows', `Daily values, January\nValue date,1/5/2025\n\n${CLEAN}`],
    ['empty rows', `${HEADER}\n\n${ROW_A}\n , ,\n${ROW_B}\n,,,,,,,,,,,,\n`],
    ['a row of totals', `${CLEAN}Total,,25500\n`],
    [
      '"Total" in an extra first column',
      `note,${HEADER}\nTotal,${ROW_A}\n,${ROW_B}\nTotal,,,25500`,
    ],
    ['upper case', CLEAN.toUpperCase()],
    [
      'spelled-out names',
      CLEAN.replaceAll('_xclean', ' Extra Clean ($)').replaceAll('tradein_avg', 'Trade-in Average'),
    ],
    ['reversed columns', mapCells((cells) => cells.reverse())],
    ['extra columns', mapCells((cells) => ['note', ...cells, '"two\nlines"'])],
    ['trailing separators', mapCells((cells) => [...cells, '', ''])],
    ['quoted cells', mapCells(quoteCells)],
    ['spaces around quoted cells', mapCells(quoteCells, ' , ')],
    ['a repeated header', `${HEADER}\n${ROW_A}\n\ufeff${HEADER}\n${ROW_B}\n`],
  ])('%s', async (_, csv) => {
    expect(await checkCsv(csv)).toBe(CLEAN);
  });

  it.each([
    '1/5/2025',
    '01/05/25',
    '2025/1/5',
    '20250105',
    '5-Jan-25',
    '05JAN2025',
    'Jan 5, 2025',
    'Jan. 5th, 2025',
    'Sunday, January 5, 2025',
    '5 January 2025',
    '2025-01-05 00:00:00',
    '2025-01-05T00:00:00.000Z',
    '1/5/2025 12:00:00 AM',
    '45662',
  ])('the date %s', async (date) => {
    expect(await checkCsv(CLEAN.replaceAll('2025-01-05', `"${date}"`))).toBe(CLEAN);
  });

  it.each([
    '$21,400.00',
    '21,400',
    ' $ 21,400 ',
    '21400.0',
    '21 400',
    '21\u202f400,00',
    "21'400",
    '21.400,00',
    '21400,0',
    'USD 21400',
    '21400 $',
    '+21400',
    "'21400",
    '=""21400""',
    '2.1400E+04',
    '21399.999999999996',
  ])('the amount %s', async (amount) => {
    expect(await checkCsv(CLEAN.replace('21400', `"${amount}"`))).toBe(CLEAN);
  });
});

describe('a value file is refused for', () => {
  it.each([
    ['21.400', 'is ambiguous'],
    ['2.14E+04', 'may have lost digits'],
    ['21400.50', 'is not a whole number'],
    ['-21400', 'is negative'],
    ['($21,400)', 'is negative'],
    ['21,40,0', 'is not a number'],
    ['#N/A', 'is not a number'],
    ['€21400', 'is not a number'],
    ['$', 'is not a number'],
    ['100000000', 'is not from 0 to 99,999,999'],
  ])('the amount %s', async (amount, cause) => {
    expect(await listProblems(CLEAN.replace('21400', `"${amount}"`))).toEqual([
      { line: 2, column: 'retail_xclean', cause: expect.stringContaining(`"${amount}" ${cause}`) },
    ]);
  });

  it.each([
    ['05.01.2025', 'is ambiguous'],
    ['05-01-25', 'is ambiguous'],
    ['25-01-05', 'is ambiguous. Write 2025-01-05 or 2005-01-25.'],
    ['13/1/2025', 'is not a date'],
    ['2025-02-30', 'is not a date'],
    ['5-Jan', 'is not a date'],
    ['1/5/202', 'is not a date'],
    ['1999-12-31', 'is before'],
    [getPastDate(-2), 'is in the future'],
  ])('a bad date (%#)', async (date, cause) => {
    expect(await listProblems(CLEAN.replace('2025-01-05', date))).toEqual([
      { line: 2, column: 'value_date', cause: expect.stringContaining(`"${date}" ${cause}`) },
    ]);
  });

  it.each([
    ['a cut-off row', CLEAN.slice(0, -16), 3, 'tradein_clean', 'cut off'],
    ['a cut-off quoted cell', CLEAN.replace(',700\n', ',"70'), 3, null, 'cut off'],
    ['a repeated style', `${CLEAN}${ROW_A}\n`, 4, 'style_id', 'of line 2'],
    [
      'conditions out of order',
      CLEAN.replace('18300', '20200'),
      2,
      'retail_avg',
      'above retail_clean',
    ],
    [
      'disorder across an empty cell',
      CLEAN.replace('20150,18300', ',21500'),
      2,
      'retail_avg',
      'above retail_xclean',
    ],
    ['an unquoted thousands separator', CLEAN.replace('21400', '21,400'), 2, null, 'more cells'],
    ['a missing column', CLEAN.replace('retail_avg', 'retail'), 1, 'retail_avg', 'lacks'],
    ['a repeated column', CLEAN.replace('\n', ',Retail Avg\n'), 1, 'retail_avg', 'twice'],
    ['an empty style id', CLEAN.replace('style-b', ''), 3, 'style_id', 'empty'],
    ['a row above the header', `${ROW_A}\n${HEADER}\n${ROW_B}\n`, 1, null, 'Move line 2'],
    ['no rows', `${HEADER}\n`, 1, null, 'no rows'],
    ['no content', '', null, null, 'empty'],
    ['no header', `${ROW_A}\n`, null, null, 'No header'],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), null, null, 'UTF-8'],
    ['an endless quoted cell', `${HEADER}\n"${'x'.repeat(2_000_000)}`, 2, null, 'characters long'],
  ])('%s', async (_, csv, line, column, cause) => {
    expect(await listProblems(csv)).toEqual([
      { line, column, cause: expect.stringContaining(cause) },
    ]);
  });
});

describe('a value file', () => {
  it('may have empty figures', async () => {
    const csv = CLEAN.replace('20150', '');
    expect(await checkCsv(csv)).toBe(csv);
  });

  it('may list a style on several days', async () => {
    const csv = `${CLEAN}${ROW_A.replace('01-05', '01-06')}\n`;
    expect(await checkCsv(csv)).toBe(csv);
  });

  it('may have a dotted date with only one reading', async () => {
    expect(await checkCsv(CLEAN.replace('2025-01-05', '25.01.2025'))).toContain('2025-01-25');
  });
});

describe('a long file', () => {
  const rows = Array.from({ length: 12_000 }, (_, index) => ROW_A.replace('-a', `-${index}`));
  const csv = `${HEADER},note\r\n${rows.map((row) => `${row},"é\r\n""è"""\r\n`).join('')}`;

  it.each([61, 4099])('reads the same in chunks of %i bytes', async (chunkSize) => {
    async function* splitBytes(bytes: Buffer) {
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        yield bytes.subarray(offset, offset + chunkSize);
      }
    }
    const output = await text(checkFile('values', splitBytes(Buffer.from(csv))));
    expect(output).toBe(`${[HEADER, ...rows].join('\n')}\n`);
  });

  it('reports the line that a text editor shows', async () => {
    expect(await listProblems(`Title\r\n\r\n${csv}style-z`)).toMatchObject([{ line: 24_004 }]);
  });

  it('is read no further than 100 problems, and its stream is left open', async () => {
    function* generateEndlessFile() {
      yield Buffer.from(`${HEADER}\n`);
      for (;;) yield Buffer.from('cut,off\n'.repeat(1000));
    }
    const source = Readable.from(generateEndlessFile());
    await expect(text(checkFile('values', source))).rejects.toHaveProperty('problems.length', 100);
    expect(source.destroyed).toBe(false);
  });
});

describe('other kinds', () => {
  const addHeader = (kind: ImportKind, row: string) =>
    `${listDataColumnNames(kind).join(',')}\n${row}\n`;

  it.each<[ImportKind, string, string]>([
    [
      'styles',
      'A1,2018,Honda,Accord,,4D  Sedan,FWD,2.0L I4,Car,,"$24,000",,FALSE,x',
      'a1,2018,Honda,Accord,Base,4D Sedan,FWD,2.0L I4,car,0,24000,,no,yes',
    ],
    ['vin-patterns', '1ft[e-g]w1eff*,a; b', '1FT[EFG]W1EFF*,a b,no'],
    ['mileage-rules', 'a,8,10.0,"12,5 %"', 'a,8,10,12.5,no'],
    ['options', 'a,W20,20" wheels,($500),No', 'a,W20,"20"" wheels",-500,no,no'],
    ['state-adjustments', 'new york,SUV,\u22121.25%', 'NY,suv,-1.25,no'],
    [
      'auction-sales',
      'S1,dal,Dallas,1/5/25,a,1hgcv1f1-xja000001,"70,000 mi",3.50,$9000',
      's1,dal,Dallas,2025-01-05,a,1HGCV1F1XJA000001,70000,3.5,9000,no',
    ],
  ])('%s are put in standard form', async (kind, row, expectedRow) => {
    expect((await checkCsv(addHeader(kind, row), kind)).split('\n')[1]).toBe(expectedRow);
  });

  it.each<[ImportKind, string, string]>([
    ['styles', 'year', 'a,1980,Honda,Accord,LX,4D Sedan,FWD,2.0L I4,car,,,,,'],
    ['vin-patterns', 'vin_pattern', '1FTEW1EF,a'],
    ['mileage-rules', 'cents_per_mile_below', 'a,8.5,10,25'],
    ['mileage-rules', 'cap_percent', 'a,8,10,12.345'],
    ['options', 'label', 'a,X,Coup\ufffd top,100,no'],
    ['options', 'style_id', 'a,X,Roof,100,no\nA,x,Roof,200,no'],
    ['state-adjustments', 'state', 'PR,car,1'],
    ['auction-sales', 'sale_id', '1.23E+11,dal,Dallas,1/5/25,a,,1,3,9000'],
    ['auction-sales', 'condition_grade', 'S1,dal,Dallas,1/5/25,a,,1,5.5,9000'],
  ])('%s are refused for a bad %s', async (kind, column, row) => {
    expect(await listProblems(addHeader(kind, row), kind)).toMatchObject([{ column }]);
  });
});
