import { OPERATION_TYPES } from '@senda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listQueueStatuses, recordTemperature, setUpPatient } from '../../../test/patientDevice';
import { renderApp } from '../../../test/render';
import { i18n } from '../../features/localisation/i18n';

async function renderRejectedFever() {
  const { services, server, runtime } = await setUpPatient();
  server.rejectOperations('measurement.record', 'validation_failed');
  await recordTemperature(runtime);
  await runtime.sync.syncNow();
  await renderApp({ services });
  return runtime;
}

it('says which entry was refused, and when it was made', async () => {
  await renderRejectedFever();

  expect(await screen.findByText('Temperature 38.4 °C')).toBeOnTheScreen();
  expect(screen.getByText('Reading · Today, 08:00')).toBeOnTheScreen();
});

it('drops the entry once the patient has been told', async () => {
  const runtime = await renderRejectedFever();

  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));

  await waitFor(() => expect(listQueueStatuses(runtime)).toEqual([]));
});

it('has a name for every operation type', () => {
  expect(OPERATION_TYPES.filter(type => !i18n.exists(`sync:operations.${type}`))).toEqual([]);
});
