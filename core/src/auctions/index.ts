export * from './auction-sale';
