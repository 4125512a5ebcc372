export * from './deletion';
export * from './overview';
export * from './period';
export * from './recordTexts';
export * from './schemas';
export * from './timeline';
export { describeMeasurementContext } from './timelineEntries';
