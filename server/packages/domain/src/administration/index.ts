export * from './centreSettings';
export * from './staff';
