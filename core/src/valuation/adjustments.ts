import type { CalendarDate } from '../calendar';
import type { StateCode } from '../regions';
import type { VehicleClass, VehicleStyle } from '../vehicles';
import type { Figures } from './figures';

export interface MileageRule {
  centsPerMileBelow: number;
  centsPerMileAbove: number;
  /** 25 means 25%. At most two decimals. */
  capPercent: number;
}

export interface OptionAdjustment {
  code: string;
  label: string;
  /** Whole dollars; negative for missing equipment. */
  amount: number;
  includedStandard: boolean;
}

export interface RegionAdjustment {
  state: StateCode;
  class: VehicleClass;
  /** 2 means 2%. At most two decimals. */
  percent: number;
}

/** Everything that the guide publishes about one style, and that the formula needs. */
export interface GuideEntry {
  style: VehicleStyle;
  /** The style has left the catalog. It keeps its last values and their history. */
  isRetired: boolean;
  /** The date of the newest value file that listed this style, or null if none did. */
  valueDate: CalendarDate | null;
  figures: Figures;
  mileageRule: MileageRule | null;
  options: readonly OptionAdjustment[];
  /** The state adjustments of this style's class. */
  regionPercents: Partial<Record<StateCode, number>>;
}
