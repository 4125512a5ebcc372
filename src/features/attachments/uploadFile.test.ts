import { createApiClient } from '@senda/api-client';
import { CanceledError, type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';
import { createInMemoryFileStorage } from '../../../test/fakes/inMemoryFileStorage';
import { STALL_TIMEOUT_MS, uploadFile } from './uploadFile';

let request: InternalAxiosRequestConfig;

/** Starts an upload to a server that never answers, and resolves to the upload's error. */
function startUpload(): Promise<unknown> {
  const storage = createInMemoryFileStorage();
  storage.sizeBytesByUri.set('file:///uploads/video.mp4', 1000);
  const api = createApiClient({
    baseUrl: '',
    refreshAccessToken: jest.fn(),
    onSessionEnd: jest.fn(),
    adapter: config =>
      new Promise((_resolve, reject) => {
        request = config;
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      }),
  });
  return uploadFile(api, storage, {
    file: { id: 'video', kind: 'video', fileName: 'video.mp4', sizeBytes: 1000 },
    target: { parentType: 'message', parentId: 'message' },
    onProgress: jest.fn(),
  }).catch((error: unknown) => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploadFile', () => {
  it('lets a slow upload run for as long as it makes progress', async () => {
    void startUpload();

    for (let step = 1; step <= 10; step += 1) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
      request.onUploadProgress?.({ progress: step / 20 } as AxiosProgressEvent);
    }

    expect([request.timeout, request.signal?.aborted]).toEqual([0, false]);
  });

  it('ends a stalled upload with a timeout', async () => {
    const result = startUpload();

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1);

    expect(await result).toMatchObject({ code: 'timeout' });
  });
});
