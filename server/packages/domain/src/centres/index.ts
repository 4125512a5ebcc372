export * from './schemas';
export * from './teamHours';
