export * from './audit';
export * from './imports';
export * from './overview';
export * from './paging';
export * from './registrations';
export * from './session';
