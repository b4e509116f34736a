export * from './auction-sale';
export * from './sale-queries';
export * from './sale-summary';
