export interface JsonFileWriter {
  appendText: (text: string) => void;
  /** Opens the system's share sheet. */
  shareFile: () => Promise<void>;
}

export interface FileSharing {
  /** Replaces the previous file. It outlives the share sheet, as the receiving app may read it later. */
  createJsonFile: (fileName: string) => JsonFileWriter;
  deleteFiles: () => void;
}
