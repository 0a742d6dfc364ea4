/** Builds everything that ships, and fails if any of it contains development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Metafile } from 'esbuild';

import { OFFLINE_ENVIRONMENT } from './offline-environment';
import { prebuildProjectCopy } from '../../scripts/prebuild-copy';
import { stageFunctions } from '../../scripts/stage-functions';

const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|tests)\//;
/** Each `*-config.ts` is a table of parameters that every function declares. */
const DEFERRED_PATH_PATTERN = /^functions\/src\/(attachments|billing)\/(?!.*-config\.ts$)/;

function runCommand(command: string, commandArguments: string[], cwd = '.'): void {
  execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}

function assertNoMatch(bundleName: string, sourcePaths: string[], pattern: RegExp): void {
  assert.notEqual(sourcePaths.length, 0, `${bundleName} lists no source files`);
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => pattern.test(sourcePath)),
    [],
    `${bundleName} must not contain ${pattern}`,
  );
}

function checkAppBundles(outputDirectory: string): void {
  runCommand('expo', ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assert.ok(
      sources.includes('/src/production-services.ts'),
      `The ${platform} bundle lacks the production services`,
    );
    assertNoMatch(`The ${platform} bundle`, sources, DEVELOPMENT_PATH_PATTERN);
    console.log(`${platform} Hermes bundle: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
  }
}

/** Returns the source files that loading the chunks of `entryPaths` executes. */
function getStaticInputs({ outputs }: Metafile, entryPaths: string[]): string[] {
  const chunks = new Set(
    Object.values(outputs).filter(({ entryPoint = '' }) => entryPaths.includes(entryPoint)),
  );
  for (const chunk of chunks) {
    for (const { kind, path: importPath } of chunk.imports) {
      if (kind === 'import-statement' && outputs[importPath]) chunks.add(outputs[importPath]);
    }
  }
  return [...chunks].flatMap(({ inputs }) => Object.keys(inputs));
}

async function checkFunctionsPackage(directory: string): Promise<void> {
  const bundles = await stageFunctions(directory);
  for (const [name, { inputs, outputs }] of Object.entries<Metafile>({ ...bundles })) {
    assertNoMatch(`The ${name} bundle`, Object.keys(inputs), DEVELOPMENT_PATH_PATTERN);
    const byteCount = Object.values(outputs).reduce((sum, { bytes }) => sum + bytes, 0);
    console.log(`${name} bundle: ${(byteCount / 1e6).toFixed(1)} MB`);
  }
  const startupInputs = getStaticInputs(bundles.functions, [
    'functions/src/index.ts',
    'functions/src/chat/stream-answer.ts',
  ]);
  assertNoMatch('The startup code of streamAnswer', startupInputs, DEFERRED_PATH_PATTERN);

  runCommand(
    'npm',
    ['ci', '--prefer-offline', '--no-audit', '--ignore-scripts', '--prefix', '.'],
    directory,
  );
  // A worker script needs its workerData, so the main thread cannot import it.
  const imports = readdirSync(path.join(directory, 'lib'))
    .filter((fileName) => !fileName.endsWith('-worker.mjs'))
    .map((fileName) => `import './lib/${fileName}';`);
  runCommand('node', ['--input-type=module', '--eval', imports.join('\n')], directory);
  console.log('The functions package installs and loads outside the checkout');
}

async function checkBundles(): Promise<void> {
  checkAppBundles('.local/app-bundles');

  const functionsDirectory = mkdtempSync(path.join(tmpdir(), 'tabayyun-functions-'));
  await checkFunctionsPackage(functionsDirectory).finally(() =>
    rmSync(functionsDirectory, { recursive: true }),
  );

  rmSync(await prebuildProjectCopy(OFFLINE_ENVIRONMENT), { recursive: true });
  console.log('expo prebuild succeeds without dev/');
}

void checkBundles();
