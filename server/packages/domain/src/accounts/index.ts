export * from './codes';
export * from './credentials';
