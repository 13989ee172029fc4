import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import { createHttpError } from './errors';
import { postMultipartForm } from './postMultipartForm';

const DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;

// AppDelegate.swift excludes this directory from iOS backups.
const getAbsolutePath = path => `${Dirs.DocumentDir}/private/${path}`;

const getUri = path => `file://${encodeURI(getAbsolutePath(path))}`;

// On Android, mkdir rejects an existing directory, including one that a concurrent call created.
const ensureDirectory = async directory => {
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    if (!(await FileSystem.isDir(directory))) {
      throw error;
    }
  }
};

const removeIfPresent = async absolutePath => {
  try {
    await FileSystem.unlink(absolutePath);
  } catch (error) {
    if (await FileSystem.exists(absolutePath)) {
      throw error;
    }
  }
};

const importFile = async (sourceUri, path) => {
  const targetPath = getAbsolutePath(path);
  await ensureDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await FileSystem.mv(sourceUri, targetPath);
};

const list = async directory => {
  if (!(await FileSystem.exists(getAbsolutePath(directory)))) {
    return [];
  }
  const entries = await FileSystem.statDir(getAbsolutePath(directory));
  return entries
    .filter(entry => entry.type === 'file')
    .map(({ filename, size, lastModified }) => ({
      path: `${directory}/${filename}`,
      sizeBytes: size,
      modifiedAt: lastModified,
    }));
};

// The library also writes partial and error responses, so only a complete one is moved to `path`.
const download = async (url, path) => {
  const temporaryPath = `${Dirs.CacheDir}/${createUuid()}.download`;
  const request = FileSystem.fetchManaged(url, { path: temporaryPath });
  const timer = setTimeout(request.cancel, DOWNLOAD_TIMEOUT_MS);

  try {
    const response = await request.result;
    if (!response.ok) {
      throw createHttpError('Download', response.status);
    }
    await importFile(temporaryPath, path);
  } catch (error) {
    await removeIfPresent(temporaryPath);
    throw error;
  } finally {
    clearTimeout(timer);
  }
};

/** Every `path` is relative to the app's private directory, which iOS moves on upgrade. */
export const files = {
  importFile,
  getUri,
  exists: path => FileSystem.exists(getAbsolutePath(path)),
  remove: path => removeIfPresent(getAbsolutePath(path)),
  list,
  download,
  upload: ({ path, contentType, ...request }) =>
    postMultipartForm({
      ...request,
      file: { uri: getUri(path), type: contentType, name: path.split('/').pop() },
    }),
};
