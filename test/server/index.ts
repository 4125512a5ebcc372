export * from './fixtures';
export { InMemoryServer } from './inMemoryServer';
export * from './signIn';
