import { assertFileSize, assertPlanAllowsKind } from '@contracts/attachment-formats';
import { type Attachment, FILE_NAME_HEADER, uploadResponseSchema } from '@contracts/attachments';
import { AppError } from '@contracts/errors';
import type { Plan } from '@contracts/plans';

import { getPickedFileKind } from './file-kinds';
import type { FileUploadOptions, PickedFile } from './file-picker';
import { createApiClient, type Fetch, readJson } from '../api/api-client';
import type { CoreRuntime } from '../core-runtime';

type UploadOptions = Omit<FileUploadOptions, 'headers'>;

async function postFile(
  { services, isOffline }: CoreRuntime,
  { uri, name }: PickedFile,
  options: UploadOptions,
): Promise<Attachment> {
  // expo/fetch reports no progress and holds the body in memory; the device sends it from disk.
  const fetchWithFileBody: Fetch = async (url, { headers }) => {
    const { status, body } = await services.filePicker.uploadFile(uri, url, {
      ...options,
      headers,
    });
    return { ok: status === 200, status, body: null, text: () => Promise.resolve(body) };
  };
  const api = createApiClient({ ...services, fetch: fetchWithFileBody }, isOffline);
  const response = await api.postRequest('/uploadAttachment', {
    body: '',
    headers: {
      'Content-Type': 'application/octet-stream',
      [FILE_NAME_HEADER]: encodeURIComponent(name),
    },
    signal: options.signal,
  });
  const result = uploadResponseSchema.parse(await readJson(response));
  if ('code' in result) throw new AppError(result.code);
  return result;
}

/** Checks the type, tier and size of `file` on the device, and only then uploads it. */
export async function uploadFile(
  core: CoreRuntime,
  file: PickedFile,
  plan: Plan,
  options: UploadOptions,
): Promise<Attachment> {
  const { filePicker } = core.services;
  const kind = getPickedFileKind(file);
  if (!kind) throw new AppError('attachment_unsupported');
  assertPlanAllowsKind(plan, kind);
  assertFileSize(await filePicker.getFileSize(file.uri));
  if (kind !== 'image') return postFile(core, file, options);

  const jpegUri = await filePicker.convertToJpeg(file.uri).catch(() => {
    throw new AppError('attachment_corrupt');
  });
  return postFile(core, { ...file, uri: jpegUri }, options).finally(() =>
    filePicker.deleteFile(jpegUri),
  );
}
