// SEAM: true while a chip is uploading or has failed, which disables Send.
export function useHasUnfinishedUploads(): boolean {
  return false;
}
