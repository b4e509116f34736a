import type { StyleProfile } from '../values/style-profile';

const OPEN_JEEP_MODEL_PATTERN = /^(Wrangler|Gladiator|CJ|Scrambler)/;
const LAST_BASIC_PICKUP_YEAR = 2004;
const FIRST_TRUCK_SUNROOF_YEAR = 2002;

export function isPickup({ silhouette }: StyleProfile): boolean {
  return silhouette === 'regularCab' || silhouette === 'extendedCab' || silhouette === 'crewCab';
}

export function isSuv({ silhouette }: StyleProfile): boolean {
  return silhouette === 'suv' || silhouette === 'twoDoorSuv';
}

export function hasRemovableTop({ style }: StyleProfile): boolean {
  return style.bodyStyle.endsWith('Convertible SUV') || OPEN_JEEP_MODEL_PATTERN.test(style.model);
}

export function isCargoVan({ style }: StyleProfile): boolean {
  return /Cargo|Crew Van/.test(style.bodyStyle);
}

export function isPassengerMinivan(profile: StyleProfile): boolean {
  return profile.silhouette === 'minivan' && !isCargoVan(profile);
}

export function isExotic({ segment }: StyleProfile): boolean {
  return segment === 'exotic';
}

export function isPlugIn({ style }: StyleProfile): boolean {
  return style.engine === 'Electric' || style.engine.endsWith('Plug-in Hybrid');
}

/** Economy cars and work trucks, the kinds sold with a manual gearbox or no air conditioning. */
export function isBasicVehicle(profile: StyleProfile): boolean {
  if (/Electric|Hybrid/.test(profile.style.engine)) return false;
  return (
    profile.segment === 'economy' ||
    hasRemovableTop(profile) ||
    (isPickup(profile) && profile.style.year <= LAST_BASIC_PICKUP_YEAR)
  );
}

export function canHaveSunroof(profile: StyleProfile): boolean {
  const { style, silhouette } = profile;
  if (isExotic(profile) || hasRemovableTop(profile) || style.engine === 'Electric') return false;
  if (silhouette === 'crewCab' || isPassengerMinivan(profile))
    return style.year >= FIRST_TRUCK_SUNROOF_YEAR;
  return !isPickup(profile) && !/Convertible|Roadster|Targa|Van|Cargo/.test(style.bodyStyle);
}
