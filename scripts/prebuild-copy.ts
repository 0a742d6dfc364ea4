import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Everything that a release of the app is built from. */
const PROJECT_ENTRIES = [
  'app.config.ts',
  'assets',
  'babel.config.js',
  'contracts',
  'index.ts',
  'modules',
  'package.json',
  'patches',
  'plugins',
  'src',
  'targets',
  'tsconfig.json',
];

/** Copied instead of linked, so that patch-package leaves the checkout's packages unchanged. */
const PATCHED_ENTRIES = ['@react-native-voice', 'react-native-drawer-layout'];

async function copyProject(outputDirectory: string): Promise<void> {
  for (const entry of PROJECT_ENTRIES) {
    await cp(entry, path.join(outputDirectory, entry), { recursive: true });
  }
  await mkdir(path.join(outputDirectory, 'node_modules'));
  for (const entry of await readdir('node_modules')) {
    const sourcePath = path.resolve('node_modules', entry);
    const outputPath = path.join(outputDirectory, 'node_modules', entry);
    if (PATCHED_ENTRIES.includes(entry)) await cp(sourcePath, outputPath, { recursive: true });
    else await symlink(sourcePath, outputPath);
  }
}

/** Runs `npm run prebuild` in `projectDirectory`, with `environment` over this process's own. */
export async function runPrebuild(
  projectDirectory: string,
  environment: Record<string, string>,
): Promise<void> {
  await promisify(execFile)('npm', ['run', 'prebuild', '--', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, npm_config_update_notifier: 'false', CI: '1', ...environment },
  });
}

/** Generates the native projects in a temporary copy, and returns its directory for the caller to remove. */
export async function prebuildProjectCopy(environment: Record<string, string>): Promise<string> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'tabayyun-prebuild-'));
  try {
    await copyProject(projectDirectory);
    await runPrebuild(projectDirectory, environment);
  } catch (error) {
    await rm(projectDirectory, { recursive: true });
    throw error;
  }
  return projectDirectory;
}
