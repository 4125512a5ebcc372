export * from './deviceTimeZone';
export * from './languages';
export * from './localisation';
export * from './schemas';
export * from './textInput';
export * from './time';
export * from './timeUnits';
