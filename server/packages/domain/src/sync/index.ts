export * from './content';
export * from './definitions';
export * from './operations';
export * from './records';
export * from './socketEvents';
