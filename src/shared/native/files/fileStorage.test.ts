import { paths, requestStatus } from '../../../../test/fakes/fakeBlobUtil';
import { nativeFileStorage } from './fileStorage';

jest.mock('react-native-blob-util', () => ({
  ...jest.requireActual<object>('../../../../test/fakes/fakeBlobUtil'),
}));

const LOCATION = { directory: 'cache', name: 'photo.jpg' } as const;
const FILE_URL = 'https://senda.test/attachments/1/content';

beforeEach(() => paths.clear());

describe('nativeFileStorage', () => {
  it('moves a file whose URI is percent-encoded into durable storage', async () => {
    paths.add('/tmp/my photo.jpg');

    await nativeFileStorage.moveFile('file:///tmp/my%20photo.jpg', {
      ...LOCATION,
      directory: 'uploads',
    });

    expect([...paths]).toEqual([
      '/app data/documents/uploads',
      '/app data/documents/uploads/photo.jpg',
    ]);
  });

  it('downloads with the access token and returns a file URI', async () => {
    requestStatus.mockResolvedValue(200);

    const uri = await nativeFileStorage.downloadFile(FILE_URL, 'token', LOCATION);

    expect(requestStatus).toHaveBeenLastCalledWith('GET', FILE_URL, {
      Authorization: 'Bearer token',
    });
    expect(uri).toBe('file:///app%20data/cache/files/photo.jpg');
  });

  it('reports a 401, so that the token is refreshed, and caches no error body', async () => {
    requestStatus.mockResolvedValue(401);

    await expect(nativeFileStorage.downloadFile(FILE_URL, 'token', LOCATION)).rejects.toMatchObject(
      { status: 401 },
    );
    expect(await nativeFileStorage.findUri(LOCATION)).toBeNull();
  });

  it('leaves no partial file after a lost connection', async () => {
    requestStatus.mockRejectedValue(new Error('Download interrupted'));

    await expect(nativeFileStorage.downloadFile(FILE_URL, 'token', LOCATION)).rejects.toMatchObject(
      { code: 'network_error' },
    );
    expect([...paths]).toEqual(['/app data/cache/files']);
  });
});
