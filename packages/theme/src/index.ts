export * from './colors';
export * from './drugColors';
export * from './layout';
export * from './logo';
export * from './themes';
export * from './typography';
