export * from './block-part';
export * from './catalog-parts';
export * from './grouping';
export * from './listing-days';
export * from './manifest';
export * from './value-codec';
export * from './value-matrix';
