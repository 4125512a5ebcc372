import { describe, expect, it } from 'vitest';
import { formatDose } from './doseText';
import type { Dose } from './medicationSchemas';

const dose: Dose = { quantity: 3, form: 'tablet', strength: '500 mg', extraUnits: null };

describe('formatDose', () => {
  it('states the quantity and the total', () => {
    expect(formatDose(dose, 'en')).toBe('3 tablets · 1,500 mg');
  });

  it('uses a decimal comma in Spanish', () => {
    expect(formatDose({ ...dose, quantity: 1.5, strength: '2.5 mg' }, 'es')).toBe(
      '1,5 comprimidos · 3,75 mg',
    );
  });

  it('names both strengths of a mixed dose', () => {
    const extraUnits = { quantity: 1, strength: '150 mg' };

    expect(formatDose({ ...dose, extraUnits }, 'en')).toBe(
      '3 tablets of 500 mg + 1 tablet of 150 mg · 1,650 mg',
    );
  });

  it.each(['1,000 mg', '20 mg/8.19 mg'])('computes no total from the strength %s', strength => {
    expect(formatDose({ ...dose, strength }, 'en')).toBe(`3 tablets (${strength})`);
  });

  it('computes no total for a liquid', () => {
    expect(formatDose({ ...dose, form: 'liquid', strength: '5 mg' }, 'en')).toBe('3 ml (5 mg)');
  });
});
