import { formatStyleName } from '@laneworth/core/vehicles';
import { getYearCode, matchVinStyleIds } from '@laneworth/core/vin';
import { describe, expect, it } from 'vitest';
import { writeDataFile } from '../../test/data-files';
import { loadStyles } from '../lineups/load-styles';
import { checkVinRules } from '../vin-rules/check-rules';
import { loadVinRules } from '../vin-rules/load-rules';
import type { AttributeRow } from '../vpic/extract-format';
import { parsePositions } from '../vpic/positions';
import { linkVinPatterns } from './link-patterns';

const TRIM_ROWS: AttributeRow[] = [
  ['*L', 'trim', 'XL'],
  ['*T', 'trim', 'XLT'],
];
const ENGINE_ROWS: AttributeRow[] = [
  ['****A', 'displacement', '2.3'],
  ['****E', 'displacement', '4.0'],
];

interface Scenario {
  series?: string;
  vpicModel?: string;
  rows?: AttributeRow[];
  ruleGroup?: string;
}

function loadRangerStyles(series: string) {
  const generation = `body: Regular Cab, drive: 2WD, engine: 2.3L I4, series: [${series}]`;
  const lineup = `make: Ford
models:
  - model: Ranger
    class: truck
    generations: [{ years: 1994-1995, ${generation} }, { years: 2024, ${generation} }]`;
  return loadStyles([writeDataFile('ford.yaml', lineup)]);
}

function writeRules(ruleGroup: string) {
  return writeDataFile('rules.yaml', `makes: Ford\ngroups:\n  - ${ruleGroup}`);
}

/** vPIC has the model under 1FT with R in position 4, in 1994 and 2024. */
function findStyles(
  { series = 'XL, XLT', vpicModel = 'Ranger', rows = TRIM_ROWS, ruleGroup = '{}' }: Scenario,
  prefix: string,
  year = 1994,
) {
  const styles = loadRangerStyles(series);
  const schema = {
    id: '1',
    models: [{ positions: parsePositions('R'), make: 'Ford', model: vpicModel }],
    attributes: rows.map(([key, attribute, value]) => ({
      positions: parsePositions(key),
      attribute,
      value,
    })),
  };
  const assignments = [1994, 2024].map((firstYear) => ({ schema, firstYear, lastYear: firstYear }));
  const patterns = linkVinPatterns(styles, {
    manufacturers: [{ code: '1FT', makes: ['Ford'], assignments }],
    ruleFiles: loadVinRules([writeRules(ruleGroup)]),
  });
  const styleIds = matchVinStyleIds(`${prefix}0${getYearCode(year)}PA00001`, patterns);
  return styles.filter(({ id }) => styleIds.includes(id));
}

function findSeries(scenario: Scenario, prefix: string, year?: number) {
  return findStyles(scenario, prefix, year).map(({ series }) => series);
}

describe('series', () => {
  it('selects the series that vPIC names', () => {
    expect(findSeries({}, '1FTRT11A')).toEqual(['XLT']);
  });

  it('offers every series for an unknown trim code', () => {
    expect(findSeries({}, '1FTRZ11A')).toEqual(['XL', 'XLT']);
  });

  it('offers each series of a list', () => {
    const rows: AttributeRow[] = [
      ['*L', 'trim', 'XL'],
      ['*T', 'trim', 'XLT / Lariat'],
    ];
    expect(findSeries({ series: 'XL, XLT, Lariat', rows }, '1FTRT11A')).toEqual(['XLT', 'Lariat']);
  });

  it('offers a series that vPIC never names beside every other', () => {
    expect(findSeries({ series: 'XL, XLT, Lariat' }, '1FTRL11A')).toEqual(['XL', 'Lariat']);
  });

  it.each([
    ['1FTRL11A', ['XL', 'XL Sport']],
    ['1FTRT11A', ['XLT']],
  ])('offers a variant only beside its parent series: %s', (prefix, expected) => {
    expect(findSeries({ series: 'XL, XL Sport, XLT' }, prefix)).toEqual(expected);
  });

  it('offers every series when the trim contradicts the engine', () => {
    const scenario = {
      series: 'XL, { name: XLT, engine: 4.0L V6 }',
      rows: [...TRIM_ROWS, ...ENGINE_ROWS],
    };
    expect(findSeries(scenario, '1FTRT11A')).toEqual(['XL', 'XLT']);
  });
});

describe('configuration and year', () => {
  it('selects the engine by displacement', () => {
    const scenario = { series: '{ name: XL, engine: [2.3L I4, 4.0L V6] }', rows: ENGINE_ROWS };
    expect(findStyles(scenario, '1FTRL11E').map(({ engine }) => engine)).toEqual(['4.0L V6']);
  });

  it('offers an engine that vPIC files under the code of another', () => {
    const rows: AttributeRow[] = [['*', 'displacement', '2.3']];
    const styles = findStyles(
      { series: '{ name: XL, engine: [2.3L I4, 4.0L V6] }', rows },
      '1FTRL11E',
    );
    expect(styles.map(({ engine }) => engine)).toEqual(['2.3L I4', '4.0L V6']);
  });

  it.each([
    ['1FTRT11A', 1994],
    ['1FTRT1AA', 2024],
  ])('reads the 30-year cycle of %s from position 7', (prefix, year) => {
    expect(findStyles({}, prefix).map((style) => style.year)).toEqual([year]);
  });

  it('carries a coding over into a year that vPIC lacks', () => {
    expect(findSeries({}, '1FTRT11A', 1995)).toEqual(['XLT']);
  });

  it('links nothing to a model outside the catalog', () => {
    expect(findSeries({ vpicModel: 'F-750' }, '1FTRT11A')).toEqual([]);
  });
});

describe('rule files', () => {
  it('narrows by a position rule', () => {
    const scenario = {
      series: '{ name: XL, drive: [2WD, 4WD] }',
      ruleGroup: '{ positions: [{ position: 6, drive: { 10 14: 2WD, 11 15: 4WD } }] }',
    };
    expect(findStyles(scenario, '1FTRL15A').map(formatStyleName)).toEqual([
      'XL Regular Cab 4WD 2.3L I4',
    ]);
  });

  it.each([
    [
      'other',
      '{ positions: [{ position: 8, series: { E: XLT, other: not XLT } }] }',
      '1FTRZ11A',
      ['XL'],
    ],
    ['vpicTrims', '{ vpicTrims: { XLT: XL } }', '1FTRT11A', ['XL', 'XLT']],
    ['ignoresVpicTrims', '{ ignoresVpicTrims: true }', '1FTRT11A', ['XL', 'XLT']],
    ['prefixes', '{ years: 1994, prefixes: [2FTC] }', '2FTCT11A', ['XL', 'XLT']],
    ['manufacturerCodes', '{ manufacturerCodes: not 1FT }', '1FTRT11A', []],
    ['years', '{ years: 2024-, ignoresVpicTrims: true }', '1FTRT11A', ['XLT']],
  ])('applies %s', (_, ruleGroup, prefix, expected) => {
    expect(findSeries({ ruleGroup }, prefix)).toEqual(expected);
  });

  it('applies vpicModels', () => {
    const scenario = { vpicModel: 'Compact Pickup', ruleGroup: '{ vpicModels: Compact* }' };
    expect(findSeries(scenario, '1FTRT11A')).toEqual(['XLT']);
  });

  it.each([
    [
      '{ positions: [{ position: 8, drive: { AB: 2WD } }] }',
      '"AB" is not a valid code for positions 8-8',
    ],
    ['{ positions: [{ position: 8 }] }', 'a position rule sets exactly one of'],
    ['{ prefixes: [1FT] }', '"1FT" is not a manufacturer code followed by positions 4-8'],
    ['{ models: Rangr }', 'no style of these models and years has the model "Rangr"'],
    [
      '{ positions: [{ position: 5, body: { X: SuperCab } }] }',
      'no style of these models and years has the bodyStyle "SuperCab"',
    ],
  ])('reports the file and line of %s', (ruleGroup, message) => {
    expect(() => checkVinRules(loadRangerStyles('XL'), [writeRules(ruleGroup)])).toThrow(
      `rules.yaml:3: ${message}`,
    );
  });
});
