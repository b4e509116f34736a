import type { ProfileStatus } from '@laneworth/core/accounts';
import {
  mileageTextSchema,
  type ValuationInputs,
  valuationInputsSchema,
} from '@laneworth/core/valuation';
import { vinSchema } from '@laneworth/core/vin';
import type { Href } from 'expo-router';
import type { LookupPath } from './lookup/path';

export type AccessLevel = 'signedOut' | 'unregistered' | ProfileStatus;

export const ACCESS_ROUTE_NAMES: Record<AccessLevel, string> = {
  approved: '(dealer)',
  signedOut: 'sign-in',
  unregistered: 'register',
  pending: 'pending',
  rejected: 'rejected',
  suspended: 'suspended',
};

export type RouteParams = Record<string, string | string[] | undefined>;

export interface LookupTarget extends LookupPath {
  /** Pre-fills the filter of the style list. */
  query?: string;
  vin?: string | null;
}

export interface ValuesTarget {
  styleId: string;
  vin?: string | null;
  inputs?: ValuationInputs | null;
}

/** Builds a link without the parameters that are empty. */
export function createHref(
  pathname: string,
  params: Record<string, string | number | null | undefined>,
): Href {
  const entries = Object.entries(params).map(([name, value]) => [name, String(value ?? '')]);
  return { pathname, params: Object.fromEntries(entries.filter(([, value]) => value !== '')) };
}

/** A link may repeat a parameter; the first value counts. */
export function getParam(params: RouteParams, name: string): string | undefined {
  const value = params[name];
  return Array.isArray(value) ? value[0] : value;
}

export function getVinParam(params: RouteParams): string | null {
  return vinSchema.safeParse(getParam(params, 'vin')).data ?? null;
}

export function createLookupHref({ year, make, model, query, vin }: LookupTarget = {}): Href {
  return createHref('/lookup', { year, make, model, q: query, vin });
}

export function parseLookupParams(params: RouteParams): LookupTarget {
  return {
    year: Number(getParam(params, 'year')) || undefined,
    make: getParam(params, 'make'),
    model: getParam(params, 'model'),
    query: getParam(params, 'q'),
    vin: getVinParam(params),
  };
}

export function createValuesHref({ styleId, vin, inputs }: ValuesTarget): Href {
  // Option codes are the operator's free text, so each has a parameter of its own.
  const options = inputs?.optionCodes.map((code, index) => [`option${index}`, code]) ?? [];
  return createHref('/values', {
    style: styleId,
    vin,
    mileage: inputs?.mileage,
    region: inputs?.state,
    ...Object.fromEntries(options),
  });
}

export function parseValuesParams(params: RouteParams): ValuesTarget {
  const optionNames = Object.keys(params).filter((name) => /^option\d+$/.test(name));
  const inputs = valuationInputsSchema.safeParse({
    mileage: mileageTextSchema.safeParse(getParam(params, 'mileage')).data ?? null,
    state: getParam(params, 'region'),
    optionCodes: optionNames.map((name) => getParam(params, name)),
  });
  return {
    styleId: getParam(params, 'style') ?? '',
    vin: getVinParam(params),
    inputs: inputs.data,
  };
}

export function createTrendHref(styleId: string): Href {
  return createHref('/trend', { style: styleId });
}
