import { ensureCorpus } from './ensure-corpus';

ensureCorpus().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
