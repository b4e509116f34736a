import type { VinSchema } from '../vpic/manufacturers';
import type { Positions } from '../vpic/positions';
import type { ModelKey } from './model-codings';
import type { StyleMask } from './style-family';

/**
 * When a stage contradicts the earlier ones, a `low` stage is skipped and any other selects nothing,
 * which leaves the VIN to a fallback pattern. Only `high` stages narrow fallback patterns.
 */
export type Reliability = 'high' | 'medium' | 'low';

/** What a VIN that matches `positions` says about the style. */
export interface Constraint {
  positions: Positions;
  /** Lower stages apply first. The constraints of one stage are alternatives. */
  stage: number;
  reliability: Reliability;
  mask: StyleMask;
  /** Styles that stay on offer beside `mask`, because vPIC has no code that could select them. */
  retainedMask: StyleMask;
  /** Applies only when no other constraint of its stage matches. */
  isDefault: boolean;
  /** When set, applies only to a VIN whose model comes from this schema. */
  schema: VinSchema | null;
}

function applyStage(currentMask: StyleMask, constraints: readonly Constraint[]): StyleMask {
  let mask = 0n;
  let retainedMask = 0n;
  for (const constraint of constraints) {
    if (constraint.isDefault && constraints.length > 1) continue;
    mask |= constraint.mask;
    retainedMask |= constraint.retainedMask;
  }
  if ((currentMask & mask) !== 0n) return currentMask & (mask | retainedMask);
  return constraints.every(({ reliability }) => reliability === 'low') ? currentMask : 0n;
}

/** Applies the `constraints` that match a VIN, sorted by stage. */
export function applyConstraints(
  fullMask: StyleMask,
  constraints: readonly Constraint[],
  matchingKeys: readonly ModelKey[],
): StyleMask {
  let mask = fullMask;
  let stageConstraints: Constraint[] = [];
  for (const constraint of constraints) {
    if (constraint.schema && !matchingKeys.some(({ schema }) => schema === constraint.schema))
      continue;
    if (stageConstraints[0] && stageConstraints[0].stage !== constraint.stage) {
      mask = applyStage(mask, stageConstraints);
      if (mask === 0n) return mask;
      stageConstraints = [];
    }
    stageConstraints.push(constraint);
  }
  return applyStage(mask, stageConstraints);
}
