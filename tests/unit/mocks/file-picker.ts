import { FILE_NAME_HEADER } from '@contracts/attachments';

import { buildAttachment } from '../../support/attachments/build-attachment';

/** By default the user cancels each picker, and each upload succeeds. */
export function createMockFilePicker() {
  return {
    pickDocuments: jest.fn().mockResolvedValue([]),
    pickMedia: jest.fn().mockResolvedValue([]),
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    takePhoto: jest.fn().mockResolvedValue([]),
    getFileSize: jest.fn().mockResolvedValue(48_000),
    convertToJpeg: jest.fn().mockResolvedValue('file:///cache/converted.jpg'),
    uploadFile: jest.fn().mockImplementation(async (_uri, _url, { headers }) => ({
      status: 200,
      body: JSON.stringify(
        buildAttachment({ name: decodeURIComponent(headers[FILE_NAME_HEADER]) }),
      ),
    })),
    deleteFile: jest.fn(),
    deleteAllFiles: jest.fn(),
  };
}
