import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile } from '@/services/services';

/** `name` defaults to the last component of `uri`. */
export function describeFile(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** The cache is never backed up, and the system empties it when storage runs low. */
export function getCacheDirectory(directoryName: string): Directory {
  return new Directory(Paths.cache, directoryName);
}

/** Returns a file of that name that does not exist yet, in a directory that does. */
export function prepareCacheFile(directoryName: string, fileName: string): File {
  const directory = getCacheDirectory(directoryName);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** Returns the URI of a new UTF-8 file to hand to the share sheet. */
export function writeSharedText(fileName: string, text: string): string {
  const file = prepareCacheFile('shared', fileName);
  file.create();
  file.write(text);
  return file.uri;
}
