import { rm } from 'node:fs/promises';

import { build, type Metafile } from 'esbuild';

const PDF_WORKER_PATH = 'functions/src/attachments/extraction/pdf-text-worker.mjs';

/** Bundles a functions entry. Code splitting keeps each dynamic import out of the startup path. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<Metafile> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: [entryPath, PDF_WORKER_PATH],
    entryNames: '[name]',
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    charset: 'utf8',
    metafile: true,
  });
  return metafile;
}
