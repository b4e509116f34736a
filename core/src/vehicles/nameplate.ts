import type { VehicleClass } from './style';

/** A name and the model years, ascending, in which it occurs. */
export type NameWithYears = readonly [name: string, years: readonly number[]];

/** One model across all its years, without retired styles. It drives the drilldown and search. */
export interface Nameplate {
  make: string;
  model: string;
  /** The commonest class and body style of its newest year. */
  class: VehicleClass;
  bodyStyle: string;
  /** Ascending. */
  years: readonly number[];
  styleCount: number;
  series: readonly NameWithYears[];
  /** Each distinct body style, drive and engine. */
  configurations: readonly NameWithYears[];
}
