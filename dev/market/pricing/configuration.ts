import { memoize } from '@laneworth/core/collections';
import { formatConfiguration, type VehicleStyle } from '@laneworth/core/vehicles';

/** The factors of all matching patterns multiply. */
export type FactorTable = readonly (readonly [pattern: RegExp, factor: number])[];

const BODY_FACTORS: FactorTable = [
  [/(Extended|Club|Access|King) Cab|SuperCab|Xtracab|Cab Plus|Spacecab|Macrocab/, 1.11],
  [/(Double|Quad) Cab/, 1.15],
  [/Crew Cab|SuperCrew|CrewMax/, 1.22],
  [/Mega Cab/, 1.26],
  [/Dually/, 1.03],
  [/Convertible$|Roadster/, 1.13],
  [/Targa/, 1.07],
  [/Wagon|SUV Coupe/, 1.04],
  [/2D (Sedan|Hatchback)/, 0.97],
  [/4D (Hatchback|Liftback)/, 1.02],
  [/2D.*SUV/, 0.91],
  [/Cargo/, 0.92],
  [/(Crew|Window) Van/, 0.96],
  [/Extended.*(Van|Minivan)/, 1.05],
  [/Medium Roof/, 1.04],
  [/High Roof/, 1.09],
];

const DRIVE_FACTORS: Record<string, number> = { AWD: 1.05, '4WD': 1.09 };

const ENGINE_FACTORS: FactorTable = [
  [/Turbo/, 1.1],
  [/Supercharged/, 1.11],
  [/ HO/, 1.04],
  [/Turbo Diesel/, 1.06],
  [/CNG/, 0.94],
  [/Hybrid/, 1.07],
  [/Plug-in/, 1.08],
  [/Electric/, 1.45],
];

/** Doubling the displacement adds 15%. */
const DISPLACEMENT_EXPONENT = 0.2;

export function multiplyFactors(table: FactorTable, text: string): number {
  return table.reduce(
    (product, [pattern, factor]) => (pattern.test(text) ? product * factor : product),
    1,
  );
}

const getBodyFactor = memoize((bodyStyle: string) => multiplyFactors(BODY_FACTORS, bodyStyle));

const getEngineFactor = memoize((engine: string) => {
  const liters = engine.startsWith('Electric') ? 1 : Number.parseFloat(engine);
  return liters ** DISPLACEMENT_EXPONENT * multiplyFactors(ENGINE_FACTORS, engine);
});

/** The price factor of body, drive and engine. Only ratios within one model-year are meaningful. */
export function getConfigurationFactor({ bodyStyle, drive, engine }: VehicleStyle): number {
  return getBodyFactor(bodyStyle) * (DRIVE_FACTORS[drive] ?? 1) * getEngineFactor(engine);
}

/** Identifies a nameplate's body, drive and engine across its series and model years. */
export function getConfigurationKey(style: VehicleStyle): string {
  return `${style.make} ${style.model} ${formatConfiguration(style)}`;
}
