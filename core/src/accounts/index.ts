export * from './profile';
export * from './session';
