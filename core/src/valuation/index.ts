export * from './adjustments';
export * from './figures';
export * from './formula';
export * from './matrix';
export * from './mileage';
export * from './mileage-adjustment';
