import { expect, it } from 'vitest';
import { getDrugIllustration, getDrugInitials } from './illustration';
import type { DrugAppearance } from './schemas';

const APPEARANCE: DrugAppearance = {
  shape: 'oblong',
  color: 'peach',
  secondColor: 'white',
  imprint: '500',
};

it('draws the imprint of a tablet', () => {
  expect(getDrugIllustration('tablet', APPEARANCE)?.imprint?.text).toBe('500');
});

it('draws both colours of a capsule', () => {
  const colors = getDrugIllustration('capsule', APPEARANCE)?.layers.map(({ paint }) => paint.color);

  expect(new Set(colors)).toEqual(new Set(['peach', 'white']));
});

it('invents no picture for a tablet of unknown appearance', () => {
  expect(getDrugIllustration('tablet', null)).toBeNull();
});

it('takes initials from the first two letters', () => {
  expect(getDrugInitials('"ácido fólico"')).toBe('Ác');
});
