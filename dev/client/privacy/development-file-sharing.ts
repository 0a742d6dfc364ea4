import { deviceFileSharing } from '@/services/privacy/device-file-sharing';
import type { FileSharing } from '@/services/privacy/file-sharing';

import { IS_BROWSER } from '../development-host';

/** A desktop browser has no share sheet, so it downloads the file. */
const browserFileSharing: FileSharing = {
  deleteFiles: () => {},
  createJsonFile(fileName) {
    const parts: string[] = [];
    return {
      appendText: (text) => parts.push(text),
      async shareFile() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
      },
    };
  },
};

export const developmentFileSharing = IS_BROWSER ? browserFileSharing : deviceFileSharing;
