import { includesYear } from '../vin-rules/rule-schema';
import type { Constraint } from './constraints';
import type { StyleFamily } from './style-family';

/**
 * Converts the project's position rules. Each rule is a stage, numbered below zero so that they
 * apply in file order before vPIC's. A rule never removes a style outside its group's models.
 */
export function listPositionConstraints(family: StyleFamily, year: number): Constraint[] {
  const rules = family.ruleGroups.flatMap((group) => {
    const otherModelsMask = family.selectMask('model', (model) => !group.models.accepts(model));
    return group.positions
      .filter(({ years }) => includesYear(years, year))
      .map((rule) => ({ rule, otherModelsMask }));
  });
  return rules.flatMap(({ rule, otherModelsMask }, index) =>
    rule.codes.map(({ positions, filter, isDefault }): Constraint => ({
      positions,
      stage: index - rules.length,
      reliability: rule.field === 'model' ? 'high' : 'medium',
      mask: family.selectMask(rule.field, filter.accepts) | otherModelsMask,
      retainedMask: 0n,
      isDefault,
      schema: null,
    })),
  );
}
