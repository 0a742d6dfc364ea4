// SEAM
export async function buildDevelopmentConsole(): Promise<void> {}

/** Creates the test moderator in the running Auth emulator and returns the line that `npm run dev` prints. */
export async function seedModerator(): Promise<string> {
  return '';
}
