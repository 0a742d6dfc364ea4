import { spawnSync } from 'node:child_process';

const PREREQUISITES = {
  java: { commands: ['java'], name: 'Java 17 or later, which runs the Firestore emulator' },
  firebase: { commands: ['firebase'], name: 'the Firebase CLI' },
  chromium: {
    // The headless shell opens a page about three times faster than the full browser.
    commands: [
      process.env.CHROMIUM_PATH ?? 'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
    ],
    name: 'Chromium, on PATH or in CHROMIUM_PATH',
  },
};

/** Returns the executable's path, or throws an error that names the missing prerequisite. */
export function findPrerequisite(id: keyof typeof PREREQUISITES): string {
  const { commands, name } = PREREQUISITES[id];
  const executablePath = commands
    .map((command) => spawnSync('which', [command], { encoding: 'utf8' }).stdout.trim())
    .find(Boolean);
  if (!executablePath) throw new Error(`Missing prerequisite: ${name}. See README.md.`);
  return executablePath;
}
