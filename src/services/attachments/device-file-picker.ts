import dayjs from 'dayjs';
import { applicationId } from 'expo-application';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_IMAGE_DIMENSION } from '@contracts/attachments';

import type { FilePicker } from './file-picker';

const JPEG_QUALITY = 0.8;
/** Where the three Expo modules write their files, within the cache directory. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Encoding the decoded pixels applies the orientation and drops all metadata, the location included. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector would free these native bitmaps much later.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return jpeg.uri;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS copies a picked document into this directory, and expo-document-picker copies it again. */
function deleteDocumentInbox(): void {
  deleteEntry(new Directory(Paths.document.parentDirectory, 'tmp', `${applicationId}-Inbox`));
}

export const deviceFilePicker: FilePicker = {
  async pickDocuments(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: true });
    if (Platform.OS === 'ios') deleteDocumentInbox();
    return assets ?? [];
  },
  // The system's photo picker runs outside the app and needs no permission.
  async pickMedia(maxFileCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: maxFileCount > 1,
      selectionLimit: maxFileCount,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? Paths.basename(uri),
      mimeType,
    }));
  },
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
    const name = `IMG_${dayjs().format('YYYYMMDD_HHmmss')}.jpg`;
    return (assets ?? []).map(({ uri }) => ({ uri, name }));
  },
  getFileSize: async (uri) => new File(uri).size,
  convertToJpeg,
  uploadFile: (uri, url, { headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  deleteFile: (uri) => deleteEntry(new File(uri)),
  deleteAllFiles() {
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteEntry(new Directory(Paths.cache, name)));
  },
};
