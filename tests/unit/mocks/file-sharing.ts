// SEAM
export function createMockFileSharing() {
  return {};
}
