import { listDistinct } from '@laneworth/core/collections';
import { DESCRIPTOR_LENGTH } from '../vpic/positions';
import type { Constraint } from './constraints';
import type { ModelKey } from './model-codings';
import { partitionKeys, type KeySuffix } from './partition-keys';
import type { StyleMask } from './style-family';

/**
 * Whether narrower keys reach every style of `mask`. Its own key then stands for unknown codes,
 * which few real VINs have and which would multiply the number of patterns.
 */
function isRedundant(mask: StyleMask, masks: readonly StyleMask[]): boolean {
  let coveredMask = 0n;
  for (const other of masks) if (other !== mask && (other & mask) === other) coveredMask |= other;
  return coveredMask === mask;
}

/** A key with an empty plant set matches a VIN only when no other key does. */
export function listFallbackKeys(
  keys: readonly ModelKey[],
  constraints: readonly Constraint[],
  fullMask: StyleMask,
): KeySuffix[] {
  const reliableConstraints = constraints
    .filter(({ reliability }) => reliability === 'high')
    .map((constraint): Constraint => ({ ...constraint, reliability: 'low' }));
  return partitionKeys(keys, reliableConstraints, fullMask).map(({ positions, mask }) => ({
    positions: positions.with(DESCRIPTOR_LENGTH, ''),
    mask,
  }));
}

/** Returns a key for each meaningful combination of codes, and fallback keys for the other VINs. */
export function selectKeys(
  keys: readonly ModelKey[],
  constraints: readonly Constraint[],
  fullMask: StyleMask,
): KeySuffix[] {
  const partition = partitionKeys(keys, constraints, fullMask);
  const masks = listDistinct(partition.map(({ mask }) => mask));
  const redundantMasks = new Set(masks.filter((mask) => isRedundant(mask, masks)));
  if (redundantMasks.size === 0) return partition;

  const selectedKeys = [
    ...partition.filter(({ mask }) => !redundantMasks.has(mask)),
    ...listFallbackKeys(keys, constraints, fullMask),
  ];
  return redundantMasks.has(0n) || selectedKeys.length < partition.length
    ? selectedKeys
    : partition;
}
