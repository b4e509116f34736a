export * from './block-part';
export type { JsonPart } from './json-part';
export * from './listing-days';
export * from './manifest';
export * from './style-part';
export * from './value-codec';
export * from './value-matrix';
export * from './vin-part';
