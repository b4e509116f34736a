import type { StateCode } from '@laneworth/core/regions';
import type { RegionAdjustment } from '@laneworth/core/valuation';
import { VEHICLE_CLASSES, type VehicleClass } from '@laneworth/core/vehicles';
import { createRandom } from '../lib/random';

interface StateGroup {
  states: readonly StateCode[];
  percents: Record<VehicleClass, number>;
}

/** Road-salt states are lowest, and trucks are highest in the mountain states. */
const STATE_GROUPS: readonly StateGroup[] = [
  { states: ['CT', 'MA', 'NJ', 'NY', 'RI'], percents: { car: -3.4, truck: -2, suv: -1.2 } },
  { states: ['ME', 'NH', 'VT'], percents: { car: -3, truck: -0.8, suv: -0.6 } },
  { states: ['DC', 'DE', 'MD', 'PA', 'VA', 'WV'], percents: { car: -1.2, truck: -0.9, suv: -0.6 } },
  { states: ['IL', 'IN', 'MI', 'MN', 'OH', 'WI'], percents: { car: -2.6, truck: -1.6, suv: -1.4 } },
  { states: ['IA', 'KS', 'MO', 'ND', 'NE', 'SD'], percents: { car: -1.4, truck: 1.2, suv: 0.6 } },
  {
    states: ['AL', 'FL', 'GA', 'KY', 'MS', 'NC', 'SC', 'TN'],
    percents: { car: 0.9, truck: 0.8, suv: 0.6 },
  },
  { states: ['AR', 'LA', 'OK', 'TX'], percents: { car: 0.7, truck: 2, suv: 1.2 } },
  { states: ['AZ', 'NM', 'NV'], percents: { car: 1.6, truck: 1.8, suv: 1.2 } },
  { states: ['AK', 'CO', 'ID', 'MT', 'UT', 'WY'], percents: { car: -0.7, truck: 2.6, suv: 2.3 } },
  { states: ['CA', 'HI', 'OR', 'WA'], percents: { car: 2.5, truck: 2.2, suv: 2 } },
];

/** How far a state may lie from its group, in percentage points. */
const MAX_STATE_OFFSET = 0.4;

export function listRegionAdjustments(): RegionAdjustment[] {
  const random = createRandom('state adjustments');
  return STATE_GROUPS.flatMap(({ states, percents }) =>
    states.flatMap((state) =>
      VEHICLE_CLASSES.map((vehicleClass) => {
        const percent = percents[vehicleClass] + (2 * random() - 1) * MAX_STATE_OFFSET;
        return { state, class: vehicleClass, percent: Number(percent.toFixed(1)) };
      }),
    ),
  );
}
