import { expect, it } from 'vitest';
import { createDrugBody } from '../../../../../server/packages/domain/src/drugs/test/factories';
import { listTableInteractions } from './listTableInteractions';

it('checks the draft in place of its published version', () => {
  const published = {
    id: 'examplinib',
    ...createDrugBody('Examplinib', { interactingIngredients: ['digoxin'] }),
  };
  const others = ['digoxin', 'warfarin'].map(id => ({ id, ...createDrugBody(id) }));
  const draft = { ...published, interactingIngredients: ['warfarin'] };

  const interactions = listTableInteractions([published, ...others], draft, '2027-01-12');

  expect(interactions.map(({ medicationId }) => medicationId)).toEqual(['warfarin']);
});
