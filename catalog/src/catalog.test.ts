import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { groupBy, listDistinct } from '@laneworth/core/collections';
import { formatConfiguration, formatModelName } from '@laneworth/core/vehicles';
import { computeCheckDigit, getYearCode, normalizePatternKey } from '@laneworth/core/vin';
import { describe, expect, it } from 'vitest';
import { createVinDecoder, createVinMatcher, loadCatalog } from '.';
import { resolveTypedVin } from './cli/vin-command';
import { SOURCE_DIRECTORY } from './paths';
import { checkVinRules } from './vin-rules/check-rules';

const { styles, vinPatterns } = loadCatalog();
const stylesById = new Map(styles.map((style) => [style.id, style]));
const reachedIds = new Set(vinPatterns.flatMap(({ styleIds }) => styleIds));
const matchVin = createVinMatcher();
const decodeVin = createVinDecoder();

function createVin(prefix: string, year: number) {
  const suffix = `${getYearCode(year)}A100417`;
  return prefix + computeCheckDigit(`${prefix}0${suffix}`) + suffix;
}

function findStyles(typedVin: string) {
  return resolveTypedVin(typedVin, matchVin).styleIds.flatMap((id) => stylesById.get(id) ?? []);
}

function runCommand(command: string, input: string) {
  const mainPath = path.join(SOURCE_DIRECTORY, 'cli', 'main.ts');
  const { stdout } = spawnSync(process.execPath, ['--import', 'tsx', mainPath, command], {
    input,
    encoding: 'utf8',
  });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('the catalog', () => {
  it('has at least 40,000 styles', () => {
    expect(styles.length).toBeGreaterThanOrEqual(40_000);
  });

  it('has at least 130,000 VIN patterns', () => {
    expect(vinPatterns.length).toBeGreaterThanOrEqual(130_000);
  });

  it('has unique pattern keys', () => {
    expect(new Set(vinPatterns.map(({ key }) => key)).size).toBe(vinPatterns.length);
  });

  it('has only normalized pattern keys', () => {
    expect(vinPatterns.find(({ key }) => normalizePatternKey(key) !== key)).toBeUndefined();
  });

  it('has no pattern without styles', () => {
    expect(vinPatterns.find(({ styleIds }) => styleIds.length === 0)).toBeUndefined();
  });

  it('reaches at least 99% of styles by VIN', () => {
    expect(reachedIds.size / styles.length).toBeGreaterThanOrEqual(0.99);
  });

  it('reaches every model year that has ten or more styles', () => {
    const unreached = [...groupBy(styles, formatModelName)].filter(
      ([, group]) => group.length >= 10 && !group.some(({ id }) => reachedIds.has(id)),
    );
    expect(unreached.map(([name]) => name)).toEqual([]);
  });

  it('names only existing styles in its VIN rules', () => {
    expect(() => checkVinRules(styles)).not.toThrow();
  });
});

describe('typed VINs', () => {
  it.each([
    ['1FTFW5L83RFB00417', '2024 Ford F-150'],
    ['1G1FP87G5FL400417', '1985 Chevrolet Camaro'],
    ['JTDKB20UX77600401', '2007 Toyota Prius'],
    ['2hgfg1b89bh500110', '2011 Honda Civic'],
    [createVin('1HGEG855', 1994), '1994 Honda Civic'],
    [createVin('JTKDE167', 2008), '2008 Scion tC'],
    [createVin('4JGDA5HB', 2014), '2014 Mercedes-Benz M-Class'],
  ])('reads %s as a %s', (vin, expected) => {
    expect(listDistinct(findStyles(vin).map(formatModelName))).toEqual([expected]);
  });

  it.each([
    ['1FTEW1EF', '2015 Ford F-150', 'SuperCrew 4WD 5.0L V8'],
    ['1FTEF15Y', '1992 Ford F-150', 'Regular Cab 2WD 4.9L I6'],
    ['1FT8W3DT', '2019 Ford F-350 Super Duty', 'Crew Cab Dually 4WD 6.7L V8 Turbo Diesel'],
    ['2GCEK19K', '1994 Chevrolet K1500', 'Extended Cab 4WD 5.7L V8'],
    ['3GCUKREC', '2015 Chevrolet Silverado 1500', 'Crew Cab 4WD 5.3L V8'],
    ['1GT49PEY', '2022 GMC Sierra 2500HD', 'Crew Cab 4WD 6.6L V8 Turbo Diesel'],
    ['1D7HA18N', '2005 Dodge Ram 1500', 'Quad Cab 2WD 4.7L V8'],
    ['1B7GG2AN', '2001 Dodge Dakota', 'Quad Cab 4WD 4.7L V8'],
    ['1C6RR7LT', '2020 Ram 1500 Classic', 'Crew Cab 4WD 5.7L V8'],
    ['3TMCZ5AN', '2020 Toyota Tacoma', 'Double Cab 4WD 3.5L V6'],
    ['5TFDY5F1', '2016 Toyota Tundra', 'CrewMax 4WD 5.7L V8'],
    ['1N6AD07W', '2007 Nissan Frontier', 'Crew Cab 4WD 4.0L V6'],
  ])('narrows %s, a %s, to %s', (prefix, modelName, configuration) => {
    const matches = findStyles(createVin(prefix, parseInt(modelName)));
    const names = matches.map((style) => `${formatModelName(style)} ${formatConfiguration(style)}`);
    expect(listDistinct(names)).toEqual([`${modelName} ${configuration}`]);
  });

  it('does not read a mild hybrid as a plug-in hybrid', () => {
    const series = findStyles(createVin('YV4L12DL', 2022)).map((style) => style.series);
    expect(series).toContain('B5 Inscription');
  });

  it('offers every series when the VIN does not encode it', () => {
    const series = findStyles(createVin('1FTEW1EF', 2015)).map((style) => style.series);
    expect(series).toEqual(['XL', 'XLT', 'Lariat', 'King Ranch', 'Platinum']);
  });
});

describe('createVinDecoder', () => {
  it("uses the catalog's spelling", () => {
    expect(decodeVin(createVin('WBA8D9G5', 2017))).toEqual({
      year: 2017,
      make: 'BMW',
      model: '3 Series',
      isCovered: true,
    });
  });

  it.each([
    ['a heavy truck', '1FUJGLDR29LAA0417'],
    ["a medium truck with a pickup's manufacturer code", createVin('1FDUF5HT', 2019)],
    ['a motorcycle', createVin('1HD1KB41', 2015)],
    ["a car maker's motorcycle", createVin('JH2PC400', 2008)],
    ['a trailer', createVin('1UYVS253', 2015)],
  ])('does not cover %s', (_, vin) => {
    expect(decodeVin(vin).isCovered).toBe(false);
  });

  it('gives the year and make of an unknown model', () => {
    expect(decodeVin(createVin('1HGZZ9Z9', 2018))).toEqual({
      year: 2018,
      make: 'Honda',
      model: null,
      isCovered: true,
    });
  });

  it.each([
    ['WBAUD910X0P300417', 'BMW'],
    ['WVGZZZ5NZEW000417', 'Volkswagen'],
  ])('guesses no year for the European VIN %s', (vin, make) => {
    expect(decodeVin(vin)).toMatchObject({ year: null, make, isCovered: true });
  });

  it('leaves the drilldown open for an unknown manufacturer', () => {
    expect(decodeVin(createVin('0XXFG1B8', 2011))).toEqual({
      year: null,
      make: null,
      model: null,
      isCovered: true,
    });
  });
});

describe('commands', () => {
  it('answers each line of `vin`, also one that is no VIN', () => {
    expect(runCommand('vin', 'ABC\r\n1FUJGLDR29LAA0417\n')).toEqual([
      { vin: 'ABC', checkDigitOk: false, styleIds: [], error: 'a VIN has 17 characters, not 3' },
      { vin: '1FUJGLDR29LAA0417', checkDigitOk: true, styleIds: [] },
    ]);
  });

  it('prints the candidates of `scan`', () => {
    expect(runCommand('scan', 'IJHLRD778X4C055501')).toEqual([['JHLRD778X4C055501']]);
  });
});
