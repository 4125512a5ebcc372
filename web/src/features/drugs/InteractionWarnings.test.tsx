import type { InteractionCheck } from '@senda/domain';
import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { InteractionWarnings } from './InteractionWarnings';

const BRIVUDINE = { medicationId: 'a', name: { en: 'Brivudine', es: 'Brivudina' } };
const EMPTY_CHECK: InteractionCheck = {
  name: { en: 'Capecitabine', es: 'Capecitabina' },
  interactions: [],
  duplicates: [],
  isChecked: true,
  uncheckedMedications: [],
};

it('announces a red interaction as a contraindication', async () => {
  const interaction = {
    ...BRIVUDINE,
    level: 'red',
    explanation: { en: 'Call.', es: 'Llama.' },
  } as const;

  renderWithProviders(
    <InteractionWarnings check={{ ...EMPTY_CHECK, interactions: [interaction] }} />,
  );

  expect(await screen.findByRole('alert')).toHaveTextContent('Contraindicated with Brivudine');
});

it('qualifies a check that found nothing', async () => {
  renderWithProviders(<InteractionWarnings check={EMPTY_CHECK} />);

  expect(await screen.findByRole('status')).toHaveTextContent('That does not rule one out.');
});

it('reports only "not checked" for a drug outside the table', async () => {
  renderWithProviders(<InteractionWarnings check={{ ...EMPTY_CHECK, isChecked: false }} />);

  expect(await screen.findByRole('status')).toHaveTextContent('Interactions not checked');
});
