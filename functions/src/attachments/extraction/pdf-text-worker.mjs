// @ts-check
// Node loads this file by path, without a compiler, so it is JavaScript.
import { parentPort, workerData } from 'node:worker_threads';

import { PDFiumLibrary } from '@hyzyla/pdfium';

/** @type {import('./read-pdf-texts').PdfTextTask} */
const { bytes, pageIndexes } = workerData;

const library = await PDFiumLibrary.init();
const document = await library.loadDocument(bytes);
parentPort?.postMessage(pageIndexes.map((pageIndex) => document.getPage(pageIndex).getText()));
