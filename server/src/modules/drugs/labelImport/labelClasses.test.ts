import { expect, it } from 'vitest';
import { detectInteractingClasses } from './labelClasses';

it.each([
  [
    'Avoid strong or moderate CYP3A4 inhibitors.',
    ['moderateCyp3aInhibitor', 'strongCyp3aInhibitor'],
  ],
  ['Avoid strong CYP3A inhibitors or inducers.', ['strongCyp3aInducer', 'strongCyp3aInhibitor']],
  ['Examplinib is a strong CYP3A inducer.', []],
  ['No dose adjustment is needed with proton pump inhibitors. Avoid antacids.', ['antacid']],
])('reads "%s"', (text, expectedClasses) => {
  expect(detectInteractingClasses(text)).toEqual(expectedClasses);
});
