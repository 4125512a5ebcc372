export { resolveCssVariables } from './cssVariables';
export { mantineTheme } from './mantineTheme';
export { getToneColor, getToneTint, type Tone } from './tones';
