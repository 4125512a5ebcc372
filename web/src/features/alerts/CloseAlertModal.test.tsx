import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { api } from '../../shared/api';
import { CloseAlertModal } from './CloseAlertModal';
import type { Alert } from './queries';

const OCCURRENCE = {
  sourceId: 'report',
  title: { en: 'Nausea, grade 2', es: 'Náuseas, grado 2' },
  raisedAt: '2027-01-12T07:00:00.000Z',
};

const ALERT: Alert = {
  ...OCCURRENCE,
  id: 'alert',
  patient: {
    id: 'patient',
    name: 'Carmen Ortega',
    recordNumber: '104821',
    birthDate: '1954-03-14',
    phone: '',
  },
  sourceType: 'symptom',
  cause: 'symptom:nausea',
  level: 'amber',
  status: 'open',
  detail: null,
  dueAt: '2027-01-13T07:00:00.000Z',
  assignee: null,
  closedAt: null,
  closedBy: null,
  outcome: null,
  closingNote: null,
  stopRuleDrugNames: [],
  occurrences: [{ ...OCCURRENCE, retractedAt: null }],
};

/** Opens the form on `ALERT` while the server holds `currentAlert`, and enters an outcome. */
async function fillClosureForm(currentAlert: Alert): Promise<void> {
  vi.spyOn(api, 'get').mockResolvedValue({ items: [currentAlert], hasMore: false });
  vi.spyOn(api, 'post').mockResolvedValue(currentAlert);
  renderWithProviders(<CloseAlertModal initialAlert={ALERT} onClose={vi.fn()} />);
  await userEvent.click(screen.getByRole('radio', { name: 'Advice given' }));
  await userEvent.type(screen.getByLabelText('Note for the team'), 'Called');
}

describe('CloseAlertModal', () => {
  it('does not submit without the decision on a stop rule', async () => {
    await fillClosureForm({
      ...ALERT,
      stopRuleDrugNames: [{ en: 'Capecitabine', es: 'Capecitabina' }],
    });

    await userEvent.click(screen.getByRole('button', { name: 'Close alert' }));

    expect(screen.getByText('This field is required')).toBeInTheDocument();
    expect(api.post).not.toHaveBeenCalled();
  });

  it('says that closing a red interaction does not end the patient’s warning', async () => {
    await fillClosureForm({ ...ALERT, level: 'red', cause: 'medication:interaction:brivudine' });

    expect(screen.getByText(/does not end the warning/)).toBeInTheDocument();
  });

  it('submits only after an occurrence that joined meanwhile is acknowledged', async () => {
    await fillClosureForm({ ...ALERT, occurrences: [...ALERT.occurrences, ...ALERT.occurrences] });
    expect(screen.getByRole('button', { name: 'Close alert' })).toBeDisabled();

    await userEvent.click(screen.getByRole('button', { name: 'I have read it' }));
    await userEvent.click(screen.getByRole('button', { name: 'Close alert' }));

    await waitFor(() =>
      expect(vi.mocked(api.post).mock.lastCall?.[1]).toMatchObject({
        body: { occurrenceCount: 2 },
      }),
    );
  });
});
