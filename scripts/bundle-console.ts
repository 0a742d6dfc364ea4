import { build, type Metafile } from 'esbuild';

/** Writes the moderator console's script, style sheet and fonts to `outputDirectory`. */
export async function bundleConsole(entryPath: string, outputDirectory: string): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: [
      { in: entryPath, out: 'main' },
      { in: 'console/styles/index.css', out: 'main' },
    ],
    outdir: outputDirectory,
    assetNames: '[name]',
    loader: { '.ttf': 'file' },
    bundle: true,
    minify: true,
    jsx: 'automatic',
    target: 'es2022',
    charset: 'utf8',
    metafile: true,
  });
  return metafile;
}
