export * from './item';
export * from './limits';
export * from './media';
export * from './protocol';
