import { convertYamlFiles } from '../lineups/yaml-file';
import { listFiles, VIN_RULE_DIRECTORY } from '../paths';
import { includesYear, ruleFileSchema, type RuleFile, type RuleGroup } from './rule-schema';

export function listRuleFiles(): string[] {
  return listFiles(VIN_RULE_DIRECTORY, '.yaml');
}

export function loadVinRules(filePaths: readonly string[] = listRuleFiles()): RuleFile[] {
  const results = convertYamlFiles(filePaths, ruleFileSchema, (file) => ({ file, issues: [] }));
  return results.map(({ file }) => file);
}

export function listRuleGroups(
  files: readonly RuleFile[],
  make: string,
  year: number,
): RuleGroup[] {
  return files
    .filter(({ makes }) => makes.includes(make))
    .flatMap(({ groups }) => groups.filter(({ years }) => includesYear(years, year)));
}
