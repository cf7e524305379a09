export * from './documents';
export * from './operations';
export * from './summaries';
