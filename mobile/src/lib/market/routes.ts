import { mileageTextSchema } from '@laneworth/core/valuation';
import type { Href } from 'expo-router';
import { createHref, getParam, type RouteParams } from '../routes';

export interface VehicleSalesTarget {
  styleId: string;
  mileage: number | null;
}

export function createVehicleSalesHref({ styleId, mileage }: VehicleSalesTarget): Href {
  return createHref('/auction-sales', { style: styleId, mileage });
}

export function parseVehicleSalesParams(params: RouteParams): VehicleSalesTarget {
  return {
    styleId: getParam(params, 'style') ?? '',
    mileage: mileageTextSchema.safeParse(getParam(params, 'mileage')).data ?? null,
  };
}
