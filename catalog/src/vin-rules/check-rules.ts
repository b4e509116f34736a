import { listDistinct } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { DataFileIssue } from '../lineups/data-file-error';
import { convertYamlFiles } from '../lineups/yaml-file';
import { listRuleFiles } from './load-rules';
import {
  includesYear,
  matchesGlob,
  ruleFileSchema,
  type NameFilter,
  type RuleFile,
  type RuleGroup,
  type StyleField,
} from './rule-schema';

function checkNames(
  filters: readonly NameFilter[],
  field: StyleField,
  styles: readonly VehicleStyle[],
  path: DataFileIssue['path'],
): DataFileIssue[] {
  const names = listDistinct(styles.map((style) => style[field]));
  return listDistinct(filters.flatMap(({ globs }) => globs))
    .filter((glob) => !names.some((name) => matchesGlob(name, glob)))
    .map((glob) => ({
      path,
      message: `no style of these models and years has the ${field} "${glob}"`,
    }));
}

function checkGroup(group: RuleGroup, makeStyles: readonly VehicleStyle[]): DataFileIssue[] {
  const yearStyles = makeStyles.filter(({ year }) => includesYear(group.years, year));
  const styles = yearStyles.filter(({ model }) => group.models.accepts(model));
  return [
    ...checkNames([group.models], 'model', yearStyles, ['models']),
    ...checkNames(Object.values(group.vpicTrims), 'series', styles, ['vpicTrims']),
    ...group.positions.flatMap((rule, index) =>
      checkNames(
        rule.codes.map(({ filter }) => filter),
        rule.field,
        styles.filter(({ year }) => includesYear(rule.years, year)),
        ['positions', index],
      ),
    ),
  ];
}

function checkFile(file: RuleFile, styles: readonly VehicleStyle[]): DataFileIssue[] {
  const makeStyles = styles.filter(({ make }) => file.makes.includes(make));
  const unknownMakes = file.makes.filter(
    (make) => !makeStyles.some((style) => style.make === make),
  );
  return [
    ...unknownMakes.map((make) => ({ path: ['makes'], message: `"${make}" has no line-up` })),
    ...file.groups.flatMap((group, index) =>
      checkGroup(group, makeStyles).map((issue) => ({
        ...issue,
        path: ['groups', index, ...issue.path],
      })),
    ),
  ];
}

/** Throws a `DataFileError` listing each name in the rule files that selects no style. */
export function checkVinRules(
  styles: readonly VehicleStyle[],
  filePaths: readonly string[] = listRuleFiles(),
): void {
  convertYamlFiles(filePaths, ruleFileSchema, (file) => ({ issues: checkFile(file, styles) }));
}
