import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './file-sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const deviceFileSharing: FileSharing = {
  deleteFiles,
  createJsonFile(fileName) {
    deleteFiles();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    return {
      appendText: (text) => file.write(text, { append: true }),
      shareFile: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    };
  },
};
