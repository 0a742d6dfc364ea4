// SEAM
export type FileSharing = object;
