import { formatVehicleName } from '@laneworth/core/vehicles';
import { describe, expect, it } from 'vitest';
import { writeDataFile } from '../../test/data-files';
import { loadStyles } from './load-styles';

/** The first series row is on line 11. */
function writeLineup(...seriesRows: string[]) {
  const header = `make: Honda
models:
  - model: Accord
    class: car
    generations:
      - years: 2026-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
`;
  return writeDataFile(
    'honda.yaml',
    header + seriesRows.map((row) => `          - ${row}\n`).join(''),
  );
}

function expandRows(...seriesRows: string[]) {
  return loadStyles([writeLineup(...seriesRows)]);
}

describe('expansion', () => {
  it("gives a series its generation's years and configuration", () => {
    expect(expandRows('LX').map(formatVehicleName)).toEqual([
      '2026 Honda Accord LX 4D Sedan FWD 2.0L I4',
      '2027 Honda Accord LX 4D Sedan FWD 2.0L I4',
    ]);
  });

  it("combines a row's own bodies and drives", () => {
    const styles = expandRows('{ name: EX (2026), body: [2D Coupe, 4D Wagon], drive: [FWD, AWD] }');
    expect(styles.map(({ bodyStyle, drive }) => `${bodyStyle} ${drive}`)).toEqual([
      '2D Coupe FWD',
      '2D Coupe AWD',
      '4D Wagon FWD',
      '4D Wagon AWD',
    ]);
  });

  it('applies the year limit of a value', () => {
    const styles = expandRows('{ name: EX, engine: [2.4L I4 (2026), 3.5L V6 (2027)] }');
    expect(styles.map(({ year, engine }) => `${year} ${engine}`)).toEqual([
      '2026 2.4L I4',
      '2027 3.5L V6',
    ]);
  });

  it('ranks the series within each year', () => {
    const styles = expandRows('LX (2026)', 'EX');
    expect(styles.map(({ year, series, seriesRank }) => [year, series, seriesRank])).toEqual([
      [2026, 'LX', 0],
      [2026, 'EX', 1],
      [2027, 'EX', 0],
    ]);
  });

  it('marks 2027 as provisional', () => {
    expect(expandRows('LX').map(({ isProvisional }) => isProvisional)).toEqual([false, true]);
  });
});

describe('style ids', () => {
  it("derives the id from the style's name", () => {
    expect(expandRows('EX-L (2026)')[0]?.id).toBe('2026-honda-accord-ex-l-4d-sedan-fwd-2.0l-i4');
  });

  it('keeps an id when other rows are added', () => {
    const [original] = expandRows('EX (2026)');
    expect(expandRows('LX (2026)', 'EX (2026)', 'Touring')[1]?.id).toBe(original?.id);
  });

  it('separates names that differ only by a plus sign', () => {
    expect(new Set(expandRows('S (2026)', 'S+ (2026)').map(({ id }) => id)).size).toBe(2);
  });
});

describe('mistakes', () => {
  it.each([
    ['an invalid engine', '{ name: EX, engine: V6 }', '"V6" is not a valid engine'],
    ['an unknown key', '{ name: EX, motor: 3.5L V6 }', 'Unrecognized key'],
    ['years outside the generation', 'EX (2020)', 'the years of "EX" lie outside'],
    ['a repeated style', 'LX (2026)', '"2026 Honda Accord LX 4D Sedan FWD 2.0L I4" duplicates'],
    ['a YAML error', '{ name: EX, name: LX }', 'Map keys must be unique'],
  ])('reports %s with its file and line', (_, row, message) => {
    expect(() => expandRows('LX', row)).toThrow(`honda.yaml:12: ${message}`);
  });

  it('reports a style that another file has', () => {
    expect(() => loadStyles([writeLineup('LX'), writeLineup('LX')])).toThrow('duplicates');
  });

  it('reports the mistakes of every file', () => {
    const filePaths = [writeLineup('LX (2020)'), writeLineup('EX (2021)')];
    expect(() => loadStyles(filePaths)).toThrow(/"LX".*\n.*"EX"/);
  });
});
