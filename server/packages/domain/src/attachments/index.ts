export * from './fileRules';
export * from './schemas';
