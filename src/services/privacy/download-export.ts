import dayjs from 'dayjs';

import { type ExportJob, GET_EXPORT_PART } from '@contracts/privacy';

import type { CoreRuntime } from '../core-runtime';
import type { JsonFileWriter } from './file-sharing';

const PARALLEL_REQUEST_COUNT = 4;

/** Writes the device's settings and the server's export to one file, a few parts at a time. */
export async function downloadExport(
  { api, services, settings }: CoreRuntime,
  { id: exportId, partCount, createdAt }: ExportJob,
  onProgress: (progress: number) => void,
): Promise<JsonFileWriter> {
  const fileName = `tabayyun-${dayjs(createdAt).format('YYYY-MM-DD')}.json`;
  const file = services.fileSharing.createJsonFile(fileName);
  file.appendText(`{"deviceSettings":${JSON.stringify(settings.store.getState())},\n"account":`);

  const remainingIndexes = Array.from({ length: partCount }, (_, partIndex) => partIndex);
  while (remainingIndexes.length > 0) {
    const parts = await Promise.all(
      remainingIndexes
        .splice(0, PARALLEL_REQUEST_COUNT)
        .map((partIndex) => api.callEndpoint(GET_EXPORT_PART, { exportId, partIndex })),
    );
    parts.forEach(({ text }) => file.appendText(text));
    onProgress(1 - remainingIndexes.length / partCount);
  }
  file.appendText('}\n');
  return file;
}
