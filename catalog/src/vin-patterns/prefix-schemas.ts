import { groupBy, listDistinct } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { listRuleGroups } from '../vin-rules/load-rules';
import type { RuleFile } from '../vin-rules/rule-schema';
import type { VinSchema } from '../vpic/manufacturers';

/** Converts one year's `prefixes` rules into a schema for each manufacturer code. */
export function createPrefixSchemas(
  year: number,
  stylesByMake: ReadonlyMap<string, VehicleStyle[]>,
  ruleFiles: readonly RuleFile[],
): Map<string, VinSchema> {
  const rules = [...stylesByMake].flatMap(([make, styles]) =>
    listRuleGroups(ruleFiles, make, year).flatMap((group) =>
      group.prefixes.flatMap((prefix) =>
        listDistinct(styles.map(({ model }) => model))
          .filter((model) => group.models.accepts(model))
          .map((model) => ({ ...prefix, make, model })),
      ),
    ),
  );
  return new Map(
    Array.from(
      groupBy(rules, ({ code }) => code),
      ([code, models]) => [code, { id: `prefixes of ${code}`, models, attributes: [] }],
    ),
  );
}
