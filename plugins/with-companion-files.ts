import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { LOCALES } from '../src/i18n/locales';

const MODULE_DIRECTORY = 'modules/companion/ios';

function flattenStrings(strings: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

/** The strings by language, then by dotted key, as Localizer.swift reads them. */
const STRING_CATALOG = Object.fromEntries(
  Object.entries(LOCALES).map(([language, { common, chat, voice }]) => [
    language,
    Object.fromEntries(flattenStrings({ common, chat, voice })),
  ]),
);

async function writeGeneratedFiles(targetDirectory: string, sourcePaths: string[]): Promise<void> {
  const outputDirectory = path.join(targetDirectory, 'Generated');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory);
  await writeFile(
    path.join(outputDirectory, 'companion-strings.json'),
    JSON.stringify(STRING_CATALOG),
  );
  for (const sourcePath of sourcePaths) {
    await copyFile(sourcePath, path.join(outputDirectory, path.basename(sourcePath)));
  }
}

/**
 * Gives the phone's pod and the two watch targets their strings. A watch target compiles only the
 * files in its own directory, so it also gets a copy of the shared Swift sources.
 */
export const withCompanionFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const resolvePath = (...segments: string[]): string =>
        path.join(modConfig.modRequest.projectRoot, ...segments);
      const kitDirectory = resolvePath(MODULE_DIRECTORY, 'CompanionKit/Sources/CompanionKit');
      const kitPaths = (await readdir(kitDirectory)).map((name) => path.join(kitDirectory, name));
      const speechPlayerPath = resolvePath(MODULE_DIRECTORY, 'Speech/SpeechPlayer.swift');
      const localizerPath = path.join(kitDirectory, 'Localizer.swift');

      await writeGeneratedFiles(resolvePath(MODULE_DIRECTORY), []);
      await writeGeneratedFiles(resolvePath('targets/watch'), [...kitPaths, speechPlayerPath]);
      await writeGeneratedFiles(resolvePath('targets/watch-widget'), [localizerPath]);
      return modConfig;
    },
  ]);
