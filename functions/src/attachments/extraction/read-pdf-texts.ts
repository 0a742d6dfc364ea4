import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Equals the CPU count of the uploadAttachment function. */
const MAX_WORKER_COUNT = 2;
/** Starting a worker takes about as long as reading this many pages. */
const MIN_PAGES_PER_WORKER = 25;

export interface PdfTextTask {
  bytes: Uint8Array;
  pageIndexes: number[];
}

async function runTask(workerData: PdfTextTask): Promise<string[]> {
  const worker = new Worker(new URL('pdf-text-worker.mjs', import.meta.url), {
    workerData,
    execArgv: [],
  });
  const [pageTexts] = await once(worker, 'message');
  return pageTexts;
}

/** Returns the raw text layer of each page, read on worker threads. */
export async function readPdfTexts(bytes: Uint8Array, pageCount: number): Promise<string[]> {
  const pagesPerWorker = Math.max(MIN_PAGES_PER_WORKER, Math.ceil(pageCount / MAX_WORKER_COUNT));
  const pageIndexes = [...Array(pageCount).keys()];
  const tasks: PdfTextTask[] = [];
  while (pageIndexes.length > 0)
    tasks.push({ bytes, pageIndexes: pageIndexes.splice(0, pagesPerWorker) });
  return (await Promise.all(tasks.map(runTask))).flat();
}
