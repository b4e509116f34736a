export const FIRST_MODEL_YEAR = 1981;

export const VEHICLE_CLASSES = ['car', 'truck', 'suv'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

/** The series of a vehicle that was sold without a series name. */
export const BASE_SERIES = 'Base';

/** The fields that identify a style. */
export interface StyleName {
  year: number;
  make: string;
  model: string;
  series: string;
  bodyStyle: string;
  drive: string;
  engine: string;
}

export interface VehicleStyle extends StyleName {
  id: string;
  class: VehicleClass;
  /** Position of the series within its model year; 0 is the cheapest. */
  seriesRank: number;
  msrp: number | null;
  /** The operator's expected miles. When null, `getExpectedMileage` derives them. */
  baseMileage: number | null;
  /** The line-up was carried forward before records of its model year were complete. */
  isProvisional: boolean;
}

/** "2015 Ford F-150" */
export function formatModelName(style: Pick<StyleName, 'year' | 'make' | 'model'>): string {
  return `${style.year} ${style.make} ${style.model}`;
}

/** "XLT SuperCrew" */
export function formatSeriesAndBody(style: StyleName): string {
  return style.series === BASE_SERIES ? style.bodyStyle : `${style.series} ${style.bodyStyle}`;
}

/** "4WD 5.0L V8" */
export function formatPowertrain(style: StyleName): string {
  return `${style.drive} ${style.engine}`;
}

/** "SuperCrew 4WD 5.0L V8" */
export function formatConfiguration(style: StyleName): string {
  return `${style.bodyStyle} ${formatPowertrain(style)}`;
}

/** "XLT SuperCrew 4WD 5.0L V8" */
export function formatStyleName(style: StyleName): string {
  return `${formatSeriesAndBody(style)} ${formatPowertrain(style)}`;
}

/** "2015 Ford F-150 XLT SuperCrew 4WD 5.0L V8" */
export function formatVehicleName(style: StyleName): string {
  return `${formatModelName(style)} ${formatStyleName(style)}`;
}
