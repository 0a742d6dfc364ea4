import { downloadSources } from './download-sources';
import { getFullSourceDirectory, PRODUCTION_MANIFEST } from './manifest';

const outputDirectory = getFullSourceDirectory();

downloadSources(PRODUCTION_MANIFEST, outputDirectory, console.log).then(
  () => console.log(`All files are verified. Use CORPUS_SOURCE_DIRECTORY=${outputDirectory}`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
