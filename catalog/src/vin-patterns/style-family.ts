import { memoize } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { RuleGroup, StyleField } from '../vin-rules/rule-schema';

/** A set of a family's styles: bit n stands for `styles[n]`. */
export type StyleMask = bigint;

const getBit = memoize((index: number) => 1n << BigInt(index));

/** The styles of one year that a vPIC model name can mean. */
export class StyleFamily {
  readonly fullMask: StyleMask;

  private readonly getMasksByValue = memoize((field: StyleField) => {
    const masks = new Map<string, StyleMask>();
    this.styles.forEach((style, index) => {
      masks.set(style[field], (masks.get(style[field]) ?? 0n) | getBit(index));
    });
    return masks;
  });

  constructor(
    readonly styles: readonly VehicleStyle[],
    readonly ruleGroups: readonly RuleGroup[],
  ) {
    this.fullMask = getBit(styles.length) - 1n;
  }

  listValues(field: StyleField): string[] {
    return [...this.getMasksByValue(field).keys()];
  }

  selectMask(field: StyleField, accepts: (value: string) => boolean): StyleMask {
    let selectedMask = 0n;
    for (const [value, mask] of this.getMasksByValue(field))
      if (accepts(value)) selectedMask |= mask;
    return selectedMask;
  }

  selectStyles(accepts: (style: VehicleStyle) => boolean): StyleMask {
    return this.styles.reduce(
      (mask, style, index) => (accepts(style) ? mask | getBit(index) : mask),
      0n,
    );
  }

  listStyles(mask: StyleMask): VehicleStyle[] {
    const bits = mask.toString(2);
    return this.styles.filter((_, index) => bits.charAt(bits.length - 1 - index) === '1');
  }
}
