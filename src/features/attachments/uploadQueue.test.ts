import { waitFor } from '@testing-library/react-native';
import { restartApp, signInPatient } from '../../../test/server';
import { createTestServices, type TestServices } from '../../../test/services';
import { getRuntime, type Runtime } from '../runtime/runtime';
import { getFileLocation, type LocalFile } from './localFiles';
import { findUpload } from './uploadTable';

const UPLOAD_ROUTE = 'POST /attachments';

let services: TestServices;
let runtime: Runtime;
let receivedUploads: { id: string; hasParent: boolean }[];

beforeEach(async () => {
  services = await createTestServices();
  receivedUploads = [];
  services.server.addRoute('post', '/attachments', ({ query }) => {
    const hasParent = services.server
      .listRecords('message')
      .some(({ id }) => id === query.parentId);
    receivedUploads.push({ id: query.id, hasParent });
    return {
      ...query,
      kind: 'image',
      mimeType: 'image/jpeg',
      fileName: 'photo.jpg',
      sizeBytes: 1,
      createdAt: services.clock.now().toISOString(),
    };
  });
  runtime = await signInPatient(services);
});

afterEach(() => runtime.sync.stop());

/** Writes a message with one photo of each size, offline, and returns the photos' ids. */
async function queueMessage(sizes = [1000]): Promise<string[]> {
  const files = sizes.map((sizeBytes): LocalFile => ({
    id: services.createUuid(),
    kind: 'image',
    fileName: 'photo.jpg',
    sizeBytes,
  }));
  for (const file of files) {
    services.fileStorage.sizeBytesByUri.set('file:///picked', file.sizeBytes);
    await services.fileStorage.moveFile('file:///picked', getFileLocation(file, 'cache'));
  }
  const messageId = services.createUuid();
  const attachmentIds = files.map(file => file.id);
  services.flightMode.set(true);
  await runtime.enqueueOperation('message.send', { messageId, body: '', attachmentIds });
  await runtime.uploads.addFiles(files, { parentType: 'message', parentId: messageId });
  await runtime.sync.syncNow();
  services.flightMode.set(false);
  return attachmentIds;
}

async function syncAndUpload(): Promise<void> {
  await runtime.sync.syncNow();
  await runtime.sync.waitForAfterPush();
}

describe('the upload queue', () => {
  it('uploads a file once, after the operation that names it', async () => {
    const [id] = await queueMessage();

    await syncAndUpload();
    await syncAndUpload();

    expect(receivedUploads).toEqual([{ id, hasParent: true }]);
  });

  it('holds a file while the server has not accepted its operation', async () => {
    await queueMessage();
    services.server.failOperations('message.send');

    await syncAndUpload();

    expect(receivedUploads).toEqual([]);
  });

  it('uploads the smallest file first', async () => {
    const [largeId, smallId] = await queueMessage([9000, 1000]);

    await syncAndUpload();

    expect(receivedUploads.map(upload => upload.id)).toEqual([smallId, largeId]);
  });

  it('uploads a file that was queued before a restart', async () => {
    const [id] = await queueMessage();

    runtime = getRuntime(restartApp(services));
    await runtime.session.restore();
    await syncAndUpload();

    expect(receivedUploads).toEqual([{ id, hasParent: true }]);
  });

  it('uploads a draft file whose message was saved just before the app was killed', async () => {
    const file: LocalFile = {
      id: services.createUuid(),
      kind: 'image',
      fileName: '',
      sizeBytes: 1,
    };
    const messageId = services.createUuid();
    services.fileStorage.sizeBytesByUri.set('file:///picked', file.sizeBytes);
    await services.fileStorage.moveFile('file:///picked', getFileLocation(file, 'cache'));
    await runtime.uploads.addDraftFile(file, { parentType: 'message', parentId: messageId });
    await runtime.enqueueOperation('message.send', {
      messageId,
      body: '',
      attachmentIds: [file.id],
    });

    await syncAndUpload();

    expect(receivedUploads).toEqual([{ id: file.id, hasParent: true }]);
  });

  it.each([403, 429, 507])('tries again after status %i', async status => {
    await queueMessage();
    services.server.refuseRequests(status, 'any_code', { route: UPLOAD_ROUTE, count: 1 });

    await syncAndUpload();
    await syncAndUpload();

    expect(receivedUploads).toHaveLength(1);
  });

  it('marks a refused file and goes on to the next', async () => {
    const [refusedId = '', nextId] = await queueMessage([1000, 2000]);
    services.server.refuseRequests(415, 'file_type_unsupported', { route: UPLOAD_ROUTE, count: 1 });

    await syncAndUpload();

    expect(await findUpload(runtime.database, refusedId)).toMatchObject({
      status: 'refused',
      errorCode: 'file_type_unsupported',
    });
    expect(receivedUploads).toEqual([{ id: nextId, hasParent: true }]);
  });

  it('frees durable storage once a file is sent', async () => {
    await queueMessage();
    expect(await services.fileStorage.listNames('uploads')).toHaveLength(1);

    await syncAndUpload();

    expect(await services.fileStorage.listNames('uploads')).toEqual([]);
  });

  it('counts its files among the entries that a sign-out would lose', async () => {
    await queueMessage([1000, 2000]);

    expect(await runtime.lifecycle.countUnsent()).toBe(2);
  });

  it('keeps a file through a forced sign-out', async () => {
    const [id] = await queueMessage();
    services.server.revokeSessions();
    await syncAndUpload();
    await waitFor(() => expect(runtime.getUserId()).toBeNull());

    await signInPatient(services);
    await syncAndUpload();

    expect(receivedUploads).toEqual([{ id, hasParent: true }]);
  });

  it('deletes sent and unsent files when the record is locked', async () => {
    await queueMessage();
    await syncAndUpload();
    await queueMessage();
    services.server.lockRecord();

    await syncAndUpload();

    expect(services.fileStorage.sizeBytesByUri.size).toBe(0);
  });
});
