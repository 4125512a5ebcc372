export * from './age';
export * from './schemas';
