export * from './schemas';
export * from './tones';
