import type { Message } from '@senda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { findButton, pressButton } from '../../../test/interactions';
import { navigateTo, renderApp, renderRestartedApp } from '../../../test/render';
import { signInPatient, signInProfessional, TEST_CENTRE, TEST_PATIENT } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { MESSAGE_PAGE_SIZE } from '../../features/messages/patientThread';
import { getRuntime } from '../../features/runtime/runtime';

async function writeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(text);
}

/** Jest lays nothing out, so a test states which rows are on screen. */
async function showMessages(messages: Message[]): Promise<void> {
  const list = await screen.findByTestId('message-list', { includeHiddenElements: true });
  await act(async () =>
    list.props.onViewableItemsChanged({ viewableItems: messages.map(({ id }) => ({ key: id })) }),
  );
}

describe('a patient', () => {
  async function openMessages(messages: Message[] = [], now?: string) {
    const services = await createTestServices({ now });
    services.server.addRecords({ message: messages });
    const runtime = await signInPatient(services);
    await renderApp({ services });
    navigateTo('Tabs', { screen: 'Messages' });
    await screen.findByLabelText('Message');
    return { services, server: services.server, syncNow: () => act(runtime.sync.syncNow) };
  }

  it("sees the sender's name and role", async () => {
    await openMessages([createMessage(1)]);

    expect(await screen.findByText('Elena Vidal · Pharmacist')).toBeVisible();
  });

  it('sends over the socket when it is connected', async () => {
    const { server } = await openMessages();

    await writeMessage('My hands are sore');

    await screen.findByText('08:00 · Sent');
    expect(server.listRecords('message')).toMatchObject([{ body: 'My hands are sore' }]);
    expect(server.countRequests('POST /sync')).toBe(0);
  });

  it('sees an offline message wait, and leave on reconnection', async () => {
    const { services } = await openMessages();
    act(() => services.flightMode.set(true));
    await writeMessage('My hands are sore');
    expect(screen.getByText('08:00 · Waiting to send')).toBeVisible();

    act(() => services.flightMode.set(false));

    expect(await screen.findByText('08:00 · Sent')).toBeVisible();
  });

  it('can send a refused message again', async () => {
    const { server } = await openMessages();
    server.rejectOperations('message.send', 'validation_failed');
    await writeMessage('My hands are sore');
    fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));
    await screen.findByText('08:00 · Not sent');
    server.clearFaults();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    await screen.findByText('08:00 · Sent');
    expect(screen.getAllByTestId('message')).toHaveLength(1);
  });

  it('retains the text when it cannot be stored', async () => {
    const { services } = await openMessages();
    services.sqlDriver.isDiskFull = true;
    fireEvent.changeText(screen.getByLabelText('Message'), 'My hands are sore');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    await screen.findAllByText(/storage is full/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My hands are sore');
  });

  it('finds an unsent text again after a restart', async () => {
    const { services } = await openMessages();
    fireEvent.changeText(screen.getByLabelText('Message'), 'My hands are');

    await renderRestartedApp(services);
    navigateTo('Tabs', { screen: 'Messages' });

    expect(await screen.findByDisplayValue('My hands are')).toBeVisible();
  });

  it('finds an unsent photo again after a restart', async () => {
    const { services } = await openMessages();
    services.filePicker.setNextFiles([{}]);
    await pressButton('Attach a file');
    await pressButton('Choose from gallery');
    await screen.findByText('Photo');

    await renderRestartedApp(services);
    navigateTo('Tabs', { screen: 'Messages' });

    expect(await findButton('Remove Photo')).toBeVisible();
  });

  it('reads only the messages that were on screen', async () => {
    const { server } = await openMessages([createMessage(1), createMessage(2)]);

    await showMessages([createMessage(2)]);

    await waitFor(() =>
      expect(server.listRecords('message').map(({ readAt }) => readAt !== null)).toEqual([
        false,
        true,
      ]),
    );
    expect(await screen.findByRole('tab', { name: 'Messages, 1 waiting' })).toBeVisible();
  });

  it('reads nothing while another tab is in front', async () => {
    const { server, syncNow } = await openMessages([createMessage(1)]);
    navigateTo('Tabs', { screen: 'Schedule' });

    await showMessages([createMessage(1)]);
    await syncNow();
    await syncNow();

    expect(server.listRecords('message')[0]?.readAt).toBeNull();
  });

  it('loads history one page at a time', async () => {
    await openMessages(
      Array.from({ length: MESSAGE_PAGE_SIZE + 5 }, (_, index) => createMessage(index + 1)),
    );
    expect((await screen.findByTestId('message-list')).props.data).toHaveLength(MESSAGE_PAGE_SIZE);

    fireEvent.press(screen.getByText('Show earlier messages'));

    await waitFor(() =>
      expect(screen.getByTestId('message-list').props.data).toHaveLength(MESSAGE_PAGE_SIZE + 5),
    );
  });

  it('is told after discharge that messages may not be read', async () => {
    const { server } = await openMessages();

    act(() => server.updatePatient({ status: 'discharged' }));

    expect(await screen.findByText(/messages may not be read/)).toBeVisible();
  });

  it('is told outside team hours that nobody is reading, and can call', async () => {
    const { services } = await openMessages([], '2027-01-12T22:00:00+01:00');

    fireEvent.press(screen.getByText(/Nobody is reading messages now/));

    expect(services.telephone.callNumber).toHaveBeenCalledWith(TEST_CENTRE.urgentPhone);
  });
});

describe('a professional', () => {
  const patientMessage = createMessage(1, { senderRole: 'patient', body: 'My hands are sore' });

  async function openThread() {
    const services = await createTestServices();
    services.server.addRecords({ message: [patientMessage] });
    await signInProfessional(services);
    await renderApp({ services });
    navigateTo('ProfessionalTabs', { screen: 'Threads' });
    fireEvent.press(await screen.findByText(TEST_PATIENT.name));
    await screen.findByTestId('message');
    return { services, server: services.server };
  }

  it('marks a message on screen as read', async () => {
    const { server } = await openThread();

    await showMessages([patientMessage]);

    await waitFor(() => expect(server.listRecords('message')[0]?.readAt).not.toBeNull());
  });

  it('fetches the messages missed during a disconnection', async () => {
    const { services, server } = await openThread();
    act(() => services.flightMode.set(true));
    server.addRecords({ message: [createMessage(2, { senderRole: 'patient' })] });

    act(() => services.flightMode.set(false));

    expect(await screen.findByText('Message 2')).toBeVisible();
    expect(
      server.requests.findLast(({ route }) => route === 'GET /messages')?.query,
    ).toHaveProperty('since', expect.any(Number));
  });

  async function writeOfflineReply() {
    const { services, server } = await openThread();
    act(() => services.flightMode.set(true));
    await writeMessage('Send a photo');
    return { services, server };
  }

  it('is told to keep the app open while a reply waits', async () => {
    await writeOfflineReply();

    expect(screen.getByText('Keep Senda open until it is sent')).toBeVisible();
  });

  it('has an offline reply sent on reconnection', async () => {
    const { services, server } = await writeOfflineReply();

    act(() => services.flightMode.set(false));

    await waitFor(() => expect(server.listRecords('message')[1]?.body).toBe('Send a photo'));
  });

  it('stores no offline reply on the phone', async () => {
    const { services } = await writeOfflineReply();

    const rows = await getRuntime(services).database.query(
      'SELECT data FROM stored_values UNION SELECT data FROM operations',
    );

    expect(JSON.stringify(rows)).not.toContain('Send a photo');
  });
});
