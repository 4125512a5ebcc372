import { ApiError } from '@senda/api-client';
import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../../test/render';
import { api } from '../../../shared/api';
import { EditPatientModal } from './EditPatientModal';

const PATIENT = {
  id: 'patient-id',
  name: 'Carmen Ortega',
  recordNumber: '10',
  birthDate: '1954-03-17',
  phone: '',
  diagnosis: '',
  allergies: '',
  language: 'en',
  cardiacGroup: false,
};

function renderModal() {
  const onClose = vi.fn();
  renderWithProviders(<EditPatientModal patient={PATIENT} onClose={onClose} />);
  return { onClose, patchSpy: vi.spyOn(api, 'patch').mockResolvedValue(PATIENT) };
}

it('sends only the changed fields', async () => {
  const { patchSpy } = renderModal();

  await userEvent.type(screen.getByLabelText('Telephone'), '600{Enter}');

  expect(patchSpy.mock.lastCall[1].body).toEqual({
    phone: '600',
    allowDuplicateRecordNumber: false,
  });
});

it('explains an invalid value beside its field and sends nothing', async () => {
  const { patchSpy } = renderModal();

  await userEvent.type(screen.getByLabelText('Telephone'), 'x{Enter}');

  expect(screen.getByLabelText('Telephone')).toHaveAccessibleDescription(
    /Enter a telephone number/,
  );
  expect(patchSpy).not.toHaveBeenCalled();
});

it("shows the server's refusal beside the field that it names", async () => {
  const { patchSpy } = renderModal();
  patchSpy.mockRejectedValue(new ApiError(400, 'birth_date_in_future', '', 'birthDate'));

  await userEvent.click(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/cannot be in the future/);
  expect(screen.getByLabelText(/Date of birth/)).toBeInvalid();
});

it('stays open and says so when the save fails', async () => {
  const { onClose, patchSpy } = renderModal();
  patchSpy.mockRejectedValue(new ApiError(0, 'network_error', ''));

  await userEvent.click(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('The server could not be reached');
  expect(onClose).not.toHaveBeenCalled();
});

it('removes the error of a failed save when the save is retried', async () => {
  const { patchSpy } = renderModal();
  patchSpy.mockRejectedValueOnce(new ApiError(0, 'network_error', ''));
  await userEvent.click(screen.getByRole('button', { name: 'Save' }));
  const errorToast = await screen.findByRole('alert');

  await userEvent.click(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(errorToast).not.toBeInTheDocument());
});

it('does not carry a duplicate warning over to another record number', async () => {
  const { patchSpy } = renderModal();
  patchSpy.mockRejectedValueOnce(new ApiError(409, 'record_number_duplicate', '', 'recordNumber'));
  await userEvent.type(screen.getByLabelText(/Record number/), '1{Enter}');
  await screen.findByText('Another patient has record number 101');

  await userEvent.type(screen.getByLabelText(/Record number/), '2{Enter}');

  expect(patchSpy.mock.lastCall[1].body).toEqual({
    recordNumber: '1012',
    allowDuplicateRecordNumber: false,
  });
});

it('asks before it discards typed text', async () => {
  const { onClose } = renderModal();
  await userEvent.type(screen.getByLabelText('Allergies'), 'P');

  await userEvent.keyboard('{Escape}');

  expect(screen.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});
