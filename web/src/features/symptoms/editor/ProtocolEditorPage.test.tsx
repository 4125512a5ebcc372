import { screen, within } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createProtocol,
  createQuestion,
} from '../../../../../server/packages/domain/src/symptoms/test/factories';
import { renderWithProviders } from '../../../../test/render';
import { api } from '../../../shared/api';
import { ProtocolEditorPage } from './ProtocolEditorPage';

const ENTRY = {
  key: 'cough',
  draft: null,
  published: {
    version: 1,
    publishedAt: '2027-01-12T07:00:00.000Z',
    isStarterContent: false,
    body: createProtocol(
      createQuestion('first', { nextQuestionId: 'second' }),
      createQuestion('second'),
    ),
  },
};

function getPreviewButton(name: string): HTMLElement {
  return within(screen.getByRole('region', { name: 'Preview' })).getByRole('button', { name });
}

beforeEach(async () => {
  vi.spyOn(api, 'get').mockImplementation(path =>
    Promise.resolve((path === '/published-content/drug' ? { items: [] } : ENTRY) as never),
  );
  renderWithProviders(<ProtocolEditorPage />, { path: '/:category', url: '/cough' });
  await screen.findByText('Preview');
});

describe('ProtocolEditorPage', () => {
  it('previews advice that is not saved yet', async () => {
    await userEvent.click(getPreviewButton('no'));
    await userEvent.click(screen.getByRole('radio', { name: 'Advice' }));

    await userEvent.type(screen.getByLabelText('Self-care advice (English)'), ': rest');

    expect(screen.getByRole('region', { name: 'Preview' })).toHaveTextContent(
      'Self-care advice: rest',
    );
  });

  it('raises the action to the minimum of a new grade', async () => {
    await userEvent.click(
      within(screen.getByRole('region', { name: 'Question 1' })).getByText('Edit'),
    );
    const answer = within(screen.getByRole('group', { name: 'Answer 1' }));

    await userEvent.click(answer.getByRole('combobox', { name: 'Grade' }));
    await userEvent.click(screen.getByRole('option', { name: 'Grade 4' }));

    expect(answer.getByRole('combobox', { name: 'Action' })).toHaveValue('Urgent');
  });

  it('reports the answer that leads to a removed question', async () => {
    await userEvent.click(screen.getByLabelText('Remove: Question 2'));

    await userEvent.click(screen.getByText('Remove question'));

    expect(screen.getByText(/This leads to a removed question/)).toHaveTextContent(
      'Question 1 · Answer 2',
    );
  });
});
