/** The part of react-native-blob-util that the file adapters use, over a set of paths. */
export const paths = new Set<string>();

export const fs = {
  dirs: { CacheDir: '/app data/cache', DocumentDir: '/app data/documents' },
  exists: async (path: string) => paths.has(path),
  stat: async () => ({ size: '2048' }),
  unlink: async (path: string) => paths.delete(path),
  writeFile: async (path: string) => paths.add(path),
  mkdir: async (path: string) => {
    if (paths.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    paths.add(path);
  },
  mv: async (sourcePath: string, targetPath: string) => {
    // iOS also refuses to replace an existing file.
    if (paths.has(targetPath) || !paths.delete(sourcePath)) {
      throw new Error(`Cannot move ${sourcePath} to ${targetPath}`);
    }
    paths.add(targetPath);
  },
};

export const requestStatus = jest.fn<Promise<number>, unknown[]>();

export const config = ({ path }: { path: string }) => ({
  fetch: async (...request: unknown[]) => {
    paths.add(path);
    const status = await requestStatus(...request);
    return { info: () => ({ status }) };
  },
});
