export * from './nameplate';
export * from './silhouette';
export * from './style';
