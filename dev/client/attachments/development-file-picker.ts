import { deviceFilePicker } from '@/services/attachments/device-file-picker';
import type { FilePicker } from '@/services/attachments/file-picker';

import { IS_BROWSER } from '../development-host';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** In a browser, only XMLHttpRequest reports the progress of an upload. */
const uploadBlob: FilePicker['uploadFile'] = async (
  uri,
  url,
  { headers = {}, signal, onProgress },
) => {
  const blob = await readBlob(uri);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
};

/** The Expo pickers work in a browser and return blob URLs; expo-file-system does not. */
const browserFilePicker: FilePicker = {
  ...deviceFilePicker,
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  getFileSize: async (uri) => (await readBlob(uri)).size,
  uploadFile: uploadBlob,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // Blob URLs do not outlive the page.
  deleteAllFiles: () => {},
};

export const developmentFilePicker = IS_BROWSER ? browserFilePicker : deviceFilePicker;
