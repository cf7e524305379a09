export * from './alerts';
export * from './audit';
export * from './documents';
export * from './errors';
export * from './operations';
export * from './status';
