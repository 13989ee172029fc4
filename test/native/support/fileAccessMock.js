export const Dirs = { CacheDir: '/app/cache', DocumentDir: '/app/My Documents' };

export const FileSystem = {
  exists: jest.fn(),
  fetchManaged: jest.fn(),
  isDir: jest.fn(),
  mkdir: jest.fn(),
  mv: jest.fn(),
  stat: jest.fn(),
  statDir: jest.fn(),
  unlink: jest.fn(),
};
