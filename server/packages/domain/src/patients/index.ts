export * from './age';
export * from './codeKind';
export * from './inputs';
export * from './schemas';
