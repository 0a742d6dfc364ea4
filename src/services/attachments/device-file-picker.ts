import type { FilePicker } from './file-picker';

// SEAM
export const deviceFilePicker: FilePicker = {};
