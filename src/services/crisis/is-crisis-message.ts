// SEAM
export function isCrisisMessage(_text: string): boolean {
  return false;
}
