export * from './kinds';
export * from './preview';
export * from './problem';
export * from './publication';
