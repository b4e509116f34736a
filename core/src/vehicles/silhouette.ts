import type { VehicleClass, VehicleStyle } from './style';

export type Silhouette =
  | 'sedan'
  | 'coupe'
  | 'hatchback'
  | 'wagon'
  | 'convertible'
  | 'suv'
  | 'twoDoorSuv'
  | 'minivan'
  | 'van'
  | 'regularCab'
  | 'extendedCab'
  | 'crewCab';

/** Tested in order; the first match wins. */
const BODY_STYLE_PATTERNS: readonly (readonly [RegExp, Silhouette])[] = [
  [/minivan/i, 'minivan'],
  [/\bvan\b/i, 'van'],
  [/^2D.*SUV/i, 'twoDoorSuv'],
  [/SUV/i, 'suv'],
  [/regular cab|^2D pickup/i, 'regularCab'],
  [/crew|double cab|quad cab|mega cab|pickup/i, 'crewCab'],
  [/cab\b/i, 'extendedCab'],
  [/convertible|roadster|cabriolet/i, 'convertible'],
  [/wagon/i, 'wagon'],
  [/hatchback|liftback/i, 'hatchback'],
  [/^[23]D|targa/i, 'coupe'],
];

const CLASS_SILHOUETTES: Record<VehicleClass, Silhouette> = {
  car: 'sedan',
  truck: 'crewCab',
  suv: 'suv',
};

/** Operators may import any `bodyStyle` text, so the class decides where no pattern matches. */
export function getSilhouette(style: Pick<VehicleStyle, 'bodyStyle' | 'class'>): Silhouette {
  const match = BODY_STYLE_PATTERNS.find(([pattern]) => pattern.test(style.bodyStyle));
  return match?.[1] ?? CLASS_SILHOUETTES[style.class];
}
