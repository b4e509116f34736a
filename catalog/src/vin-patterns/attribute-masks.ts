import type { Attribute } from '../vpic/extract-format';
import { splitNameList } from './name-tokens';
import type { StyleFamily, StyleMask } from './style-family';

type MaskSelector = (family: StyleFamily, value: string) => StyleMask;

/** vPIC's and EPA's roundings of a displacement differ by up to 0.1 L. */
const DISPLACEMENT_TOLERANCE = 0.15;

/** Pairs a vPIC body class with the catalog bodies that manufacturers file under it. */
const BODY_CLASSES: readonly [vpicBody: RegExp, bodyStyle: RegExp][] = [
  [/^(Convertible|Roadster)/, /Convertible|Roadster|Targa/],
  [/^Coupe/, /Coupe|Targa|^[23]D (Sedan|Hatchback|Liftback)/],
  [/^Sedan/, /Sedan|Coupe/],
  [/^Hatchback/, /Hatchback|Liftback/],
  [/^Wagon/, /Wagon|SUV|Minivan|Passenger/],
  [/^(Sport Utility Vehicle|Crossover)/, /SUV|Wagon|Minivan/],
  [/^(Pickup|Sport Utility Truck)/, /Pickup|Cab|cab|Crew/],
];

const TONNAGE_SERIES = new Map([
  ['1/2', '1500'],
  ['3/4', '2500'],
  ['1', '3500'],
]);

function selectDisplacement(family: StyleFamily, value: string): StyleMask {
  const litres = Number(value);
  return (
    family.selectMask('engine', (engine) => parseFloat(engine) === litres) ||
    family.selectMask(
      'engine',
      (engine) => Math.abs(parseFloat(engine) - litres) < DISPLACEMENT_TOLERANCE,
    )
  );
}

/** Sources disagree on whether a hatch is a door, so this only separates 2-3 doors from 4-5. */
function selectDoors(family: StyleFamily, value: string): StyleMask {
  const otherBodies = Number(value) < 4 ? /^[45]D/ : /^[23]D/;
  return family.selectMask('bodyStyle', (body) => !otherBodies.test(body));
}

function selectBody(family: StyleFamily, value: string): StyleMask {
  const [, bodyStyles] = BODY_CLASSES.find(([vpicBody]) => vpicBody.test(value)) ?? [];
  return family.selectMask('bodyStyle', (body) => bodyStyles?.test(body) ?? true);
}

/** vPIC marks mild hybrids too, so its mark alone never means a plug-in hybrid. */
function selectHybrid(family: StyleFamily, value: string): StyleMask {
  const hybridMask = family.selectMask('engine', (engine) => engine.includes('Hybrid'));
  if (value === 'No') return family.fullMask & ~hybridMask;
  const plugInMask = family.selectMask('engine', (engine) => engine.includes('Plug-in'));
  return hybridMask === plugInMask ? family.fullMask : hybridMask;
}

/** Each returns the styles that agree with a value of the attribute. */
export const ATTRIBUTE_SELECTORS: Record<Exclude<Attribute, 'trim'>, MaskSelector> = {
  cylinders: (family, value) =>
    family.selectMask('engine', (engine) => /L [IVHW](\d+)/.exec(engine)?.[1] === value),
  displacement: selectDisplacement,
  fuel: (family, value) =>
    family.selectMask(
      'engine',
      (engine) => (/Diesel|CNG|Electric/.exec(engine)?.[0] ?? 'Gasoline') === value,
    ),
  hybrid: selectHybrid,
  turbo: (family, value) =>
    family.selectMask('engine', (engine) =>
      value === 'Yes' ? /Turbo|Supercharged/.test(engine) : !engine.includes('Turbo'),
    ),
  doors: selectDoors,
  body: selectBody,
};

/** Reads a drive badge, such as "quattro", from a trim text. Every entry of a list must carry it. */
export function selectDrive(family: StyleFamily, text: string): StyleMask {
  const entries = splitNameList(text);
  const isAllWheel = entries.every((entry) =>
    /quattro|xdrive|\dxi\b|4-?matic|4 ?motion|\b(4m|all4|[a4]wd|4x4)\b/i.test(entry),
  );
  const isTwoWheel = entries.every((entry) => /sdrive|\b([fr2]wd|4x2)\b/i.test(entry));
  if (isAllWheel === isTwoWheel) return 0n;
  return family.selectMask('drive', (drive) => /^[A4]/.test(drive) === isAllWheel);
}

/** Reads a truck's weight class, such as "2500" or "3/4 Ton", from a trim text. */
export function selectWeightClass(family: StyleFamily, text: string): StyleMask {
  const weightClasses = Array.from(
    text.matchAll(/\b([123]500)|\b(1\/2|3\/4|1)[- ]ton/gi),
    ([match, , tonnage = '']) => TONNAGE_SERIES.get(tonnage) ?? match,
  );
  if (weightClasses.length === 0) return 0n;
  return family.selectStyles(({ model, series }) => {
    const [weightClass] = /[123]500/.exec(model + series) ?? [];
    return weightClass === undefined || weightClasses.includes(weightClass);
  });
}
