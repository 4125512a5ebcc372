import { MAX_ATTACHMENT_BYTES } from '@senda/domain';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { navigateTo, renderApp } from '../../../test/render';
import { signInPatient } from '../../../test/server';
import { createTestServices, type TestServices } from '../../../test/services';

let services: TestServices;

// The message composer is the shortest way to every attachment widget.
beforeEach(async () => {
  services = await createTestServices();
  await signInPatient(services);
  await renderApp({ services });
  navigateTo('Tabs', { screen: 'Messages' });
  await pressButton('Attach a file');
});

async function sendFile(kind: 'image' | 'video'): Promise<void> {
  services.filePicker.setNextFiles([{ kind }]);
  await pressButton('Choose from gallery');
  await screen.findByText(kind === 'image' ? 'Photo' : 'Video');
  await pressButton('Send');
}

describe('adding a file', () => {
  it('still offers the gallery when the camera is denied', async () => {
    act(() => services.permissions.setStatus('camera', 'denied'));
    services.filePicker.setNextFiles([{}]);

    await pressButton('Take a photo');
    await screen.findByText('Senda cannot use the camera');
    await pressButton('Choose from gallery');

    expect(await screen.findByText('Photo')).toBeOnTheScreen();
  });

  it('takes five of six files and says why', async () => {
    services.filePicker.setNextFiles(Array.from({ length: 6 }, () => ({})));

    await pressButton('Choose from gallery');

    expect(await screen.findByText('There is room for 5 files at most.')).toBeOnTheScreen();
    expect(await screen.findAllByRole('button', { name: 'Remove Photo' })).toHaveLength(5);
  });

  it('refuses a video that is over 25 MB after compression, and keeps no copy', async () => {
    services.filePicker.setNextFiles([{ kind: 'video', sizeBytes: MAX_ATTACHMENT_BYTES + 1 }]);

    await pressButton('Choose from gallery');

    expect(await screen.findByText(/This file is over 25 MB/)).toBeOnTheScreen();
    expect(services.fileStorage.sizeBytesByUri.size).toBe(0);
  });
});

describe('a sent file', () => {
  it('can be played while it waits for a connection', async () => {
    act(() => services.flightMode.set(true));
    await sendFile('video');

    await pressButton('Video, Waiting to be sent');

    expect(await screen.findByTestId('file-view')).toHaveAccessibleName('Video');
  });

  it('shows the server’s refusal and does not cost its message', async () => {
    services.server.refuseRequests(415, 'file_type_unsupported', { route: 'POST /attachments' });

    await sendFile('image');

    expect(
      await screen.findByText('Not sent. This kind of file is not accepted.'),
    ).toBeOnTheScreen();
    expect(services.server.listRecords('message')).toHaveLength(1);
  });
});
