export * from './documents';
export * from './operations';
export * from './summaries';
export * from './summaryTotals';
