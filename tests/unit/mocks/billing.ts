// SEAM
export function createMockBilling() {
  return {};
}
