import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileAdapter, PickedFile, SharedFile } from '@/lib/adapters';
import { MINUTE_MS } from '@/lib/time/units';

const SHARE_DIRECTORY_NAME = 'shared-files';
/** Android's share sheet can return before the chosen app has read the file. */
export const ANDROID_REMOVAL_DELAY_MS = 2 * MINUTE_MS;
/** Android's document providers label a CSV file with any of these. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

function removeDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // The next process start tries again, and the OS also evicts the cache.
  }
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  try {
    directory.create({ intermediates: true });
    const file = new File(directory, name.replace(/[^\w.-]/g, '_'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => removeDirectory(directory), ANDROID_REMOVAL_DELAY_MS);
    else removeDirectory(directory);
  }
}

async function pickCsvFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ type: CSV_MIME_TYPES })).assets ?? [];
  if (!asset) return undefined;
  // React Native's FormData streams a local file from this descriptor, which the DOM's types do not know.
  const part = { uri: asset.uri, name: asset.name, type: 'text/csv' } as unknown as Blob;
  return {
    name: asset.name,
    sizeBytes: asset.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, part),
  };
}

/** Also removes the shared files that an earlier process left in the cache. */
export function createFileAdapter(): FileAdapter {
  removeDirectory(new Directory(Paths.cache, SHARE_DIRECTORY_NAME));
  return { shareFile, shareText: async (message) => void (await Share.share({ message })), pickCsvFile };
}
