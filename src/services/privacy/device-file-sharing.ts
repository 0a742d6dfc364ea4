import type { FileSharing } from './file-sharing';

// SEAM
export const deviceFileSharing: FileSharing = {};
