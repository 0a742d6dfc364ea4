// SEAM
export function createMockVoiceServices() {
  return {};
}
