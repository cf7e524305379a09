export * from './documents';
export * from './errors';
export * from './operations';
export * from './balance';
export * from './bills';
export * from './status';
