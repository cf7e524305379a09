export * from './documents';
export * from './errors';
export * from './feeQuote';
export * from './operations';
export * from './search';
export * from './slipTerms';
export * from './status';
