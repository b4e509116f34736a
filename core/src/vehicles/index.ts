export * from './style';
export * from './silhouette';
