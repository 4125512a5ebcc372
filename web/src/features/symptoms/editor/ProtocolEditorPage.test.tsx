import type { SymptomProtocol } from '@senda/domain';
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

const COUGH_PROTOCOL = createProtocol(
  createQuestion('first', { nextQuestionId: 'second' }),
  createQuestion('second'),
);
const BLEEDING_PROTOCOL = createProtocol(
  createQuestion('first', { redFlag: 'bleeding', action: 'urgent' }),
);

function getPreviewButton(name: string): HTMLElement {
  return within(screen.getByRole('region', { name: 'Preview' })).getByRole('button', { name });
}

async function renderEditor(body: SymptomProtocol, starterBody: SymptomProtocol | null) {
  const published = {
    version: 1,
    publishedAt: '2027-01-12T07:00:00.000Z',
    isStarterContent: false,
    body,
  };
  const entry = { key: 'cough', draft: null, published, starterBody };
  vi.spyOn(api, 'get').mockImplementation(path =>
    Promise.resolve((path === '/published-content/drug' ? { items: [] } : entry) as never),
  );
  renderWithProviders(<ProtocolEditorPage />, { path: '/:category', url: '/cough' });
  await screen.findByText('Preview');
}

describe('ProtocolEditorPage', () => {
  beforeEach(() => renderEditor(COUGH_PROTOCOL, null));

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

describe('a safety question', () => {
  beforeEach(async () => {
    await renderEditor(BLEEDING_PROTOCOL, BLEEDING_PROTOCOL);
    await userEvent.click(screen.getByText('Edit'));
  });

  it('does not offer to remove its required answer', () => {
    expect(screen.getByLabelText('Remove: Answer 2')).toBeDisabled();
  });

  it('explains why a reworded mild answer cannot be published', async () => {
    await userEvent.type(screen.getAllByLabelText('Answer text (English)')[0], '!');

    expect(screen.getByText(/must be as urgent as the required ones/)).toHaveTextContent(
      'Question 1 · Answer 1',
    );
  });

  it('can be restored', async () => {
    await userEvent.click(screen.getByText('Add an answer'));

    await userEvent.click(screen.getByText('Restore question'));

    expect(screen.queryByText('Answer 3')).not.toBeInTheDocument();
  });
});
