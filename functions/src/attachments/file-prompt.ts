import type { ImagePart, TextPart } from 'ai';

import { formatSourceTag } from '@contracts/answer-tags';
import type { FileSource } from '@contracts/sources';

import { type AttachmentContent, IMAGE_TOKEN_COUNT, splitIntoChunks } from './attachment-content';
import { selectExcerpts } from './select-excerpts';
import type { FilePromptContent, FileQuery } from '../chat/chat-attachments';

export interface PromptFile {
  fileNumber: number;
  name: string;
  content: AttachmentContent;
}

export interface PromptFiles {
  wholeFiles: PromptFile[];
  excerptedFiles: PromptFile[];
  hasUnavailableFiles: boolean;
}

const UNAVAILABLE_FILES_PART: TextPart = {
  type: 'text',
  text: '<note>Any earlier file of this chat that is not shown here is no longer available. If the question needs one, ask the user to attach it again.</note>',
};

/** User text can then neither open or close an element nor form a citation tag. */
function escapeUserText(text: string): string {
  return text.replaceAll('<', '&lt;').replace(/\[(?=\[)/g, '[ ');
}

function createFileSource({ fileNumber, name }: PromptFile, pageNumber: number | null): FileSource {
  const id = pageNumber === null ? `file:${fileNumber}` : `file:${fileNumber}:${pageNumber}`;
  return { kind: 'file', id, fileName: name, pageNumber };
}

function listFileSources(file: PromptFile): FileSource[] {
  const pageNumbers =
    file.content.type === 'text' ? file.content.pages.map(({ pageNumber }) => pageNumber) : [null];
  return [...new Set(pageNumbers)].map((pageNumber) => createFileSource(file, pageNumber));
}

function createFileParts(file: PromptFile, extent: 'whole' | 'excerpts'): (TextPart | ImagePart)[] {
  const { content } = file;
  const nameAttribute = `name=${escapeUserText(JSON.stringify(file.name))}`;
  const formatTag = (pageNumber: number | null): string =>
    formatSourceTag(createFileSource(file, pageNumber).id);

  if (content.type === 'image') {
    return [
      {
        type: 'text',
        text: `<file ${nameAttribute}>\n${formatTag(null)} The next image.\n</file>`,
      },
      { type: 'image', image: content.jpeg.toString('base64'), mediaType: 'image/jpeg' },
    ];
  }
  const pageTexts = content.pages.map(
    ({ pageNumber, text }) => `${formatTag(pageNumber)} ${escapeUserText(text)}`,
  );
  const lines = [`<file ${nameAttribute} extent="${extent}">`, ...pageTexts, '</file>'];
  return [{ type: 'text', text: lines.join('\n') }];
}

/** Reduces the text of `files` to excerpts, which share one budget. Images stay as they are. */
function reduceToExcerpts(files: PromptFile[], query: FileQuery): PromptFile[] {
  const chunks = files.flatMap(({ fileNumber, content }) =>
    content.type === 'text'
      ? splitIntoChunks(content.pages).map((chunk) => ({ ...chunk, fileNumber }))
      : [],
  );
  const excerpts = selectExcerpts(chunks, query);
  return files.map((file) => {
    if (file.content.type === 'image') return file;
    const pages = excerpts.filter(({ fileNumber }) => fileNumber === file.fileNumber);
    return { ...file, content: { type: 'text', pages } };
  });
}

export function createFilePromptContent(
  { wholeFiles, excerptedFiles, hasUnavailableFiles }: PromptFiles,
  query: FileQuery,
): FilePromptContent {
  const reducedFiles = reduceToExcerpts(excerptedFiles, query);
  const imageCount = reducedFiles.filter(({ content }) => content.type === 'image').length;
  return {
    fullContentParts: wholeFiles.flatMap((file) => createFileParts(file, 'whole')),
    excerptParts: [
      ...reducedFiles.flatMap((file) => createFileParts(file, 'excerpts')),
      ...(hasUnavailableFiles ? [UNAVAILABLE_FILES_PART] : []),
    ],
    excerptImageTokens: imageCount * IMAGE_TOKEN_COUNT,
    sources: [...wholeFiles, ...reducedFiles].flatMap(listFileSources),
  };
}
