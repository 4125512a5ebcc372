export * from './answers';
export * from './responses';
export * from './schemas';
export * from './scoring';
export * from './validation';
