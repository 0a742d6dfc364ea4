/** The app's own copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
}

export interface FileUploadOptions {
  headers?: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is the share of the bytes that were sent, in 0..1. */
  onProgress: (fraction: number) => void;
}

/** What attachments need from the device. A cancelled picker resolves with no files. */
export interface FilePicker {
  pickDocuments: (mimeTypes: string[]) => Promise<PickedFile[]>;
  pickMedia: (maxFileCount: number) => Promise<PickedFile[]>;
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<PickedFile[]>;
  getFileSize: (uri: string) => Promise<number>;
  /** Returns the URI of a downscaled JPEG without metadata. */
  convertToJpeg: (uri: string) => Promise<string>;
  /** Posts the file's bytes. Rejects only when no response arrives. */
  uploadFile: (
    uri: string,
    url: string,
    options: FileUploadOptions,
  ) => Promise<{ status: number; body: string }>;
  deleteFile: (uri: string) => void;
  /** Deletes the copies that an earlier run of the app left behind. */
  deleteAllFiles: () => void;
}
