// SEAM
export type FilePicker = object;
