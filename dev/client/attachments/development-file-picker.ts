import type { FilePicker } from '@/services/attachments/file-picker';

// SEAM
export const developmentFilePicker: FilePicker = {};
