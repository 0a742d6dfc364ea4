// SEAM
export function createMockFilePicker() {
  return {};
}
