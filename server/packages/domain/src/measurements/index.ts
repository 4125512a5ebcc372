export * from './alerts';
export * from './findings';
export * from './format';
export * from './limits';
export * from './operations';
export * from './protocol';
export * from './schemas';
export * from './weight';
