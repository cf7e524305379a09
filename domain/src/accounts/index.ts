export * from './documents';
export * from './errors';
export * from './operations';
