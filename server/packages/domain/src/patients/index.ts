export * from './age';
export * from './inputs';
export * from './schemas';
