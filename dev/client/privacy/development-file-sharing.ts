import type { FileSharing } from '@/services/privacy/file-sharing';

// SEAM
export const developmentFileSharing: FileSharing = {};
