import { memo, type ReactNode, useMemo } from 'react';

import { SourceBlock } from '@/components/chat/sources/SourceBlock';
import { VerificationNotice } from '@/components/chat/sources/VerificationNotice';
import { splitAtTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import type { Source } from '@contracts/sources';

import { AnswerParagraph } from './AnswerParagraph';
import { appendPlainText, parseMarkdown, splitBlocks, splitPlainSuffix } from './parse-markdown';

/** React skips a finished group as a whole, so a chunk costs about the same in a long answer. */
const MIN_GROUP_LENGTH = 2_000;

interface BlockProps {
  markdown: string;
  sources: Source[];
  language: string;
  hasCursor: boolean;
  onLongPress?: () => void;
}

type TextBlockProps = BlockProps & ReturnType<typeof splitPlainSuffix>;

function TextBlock({
  markup,
  plainSuffix,
  sources,
  language,
  hasCursor,
}: TextBlockProps): ReactNode {
  const parsedMarkup = useMemo(() => parseMarkdown(markup), [markup]);
  const paragraphs = appendPlainText(parsedMarkup, plainSuffix);
  return paragraphs.map((paragraph, index) => (
    <AnswerParagraph
      key={index}
      paragraph={paragraph}
      sources={sources}
      language={language}
      hasCursor={hasCursor && index === paragraphs.length - 1}
    />
  ));
}

// The React Compiler does not memoize the items of a list, and finished blocks must not render again.
const Block = memo(function Block(props: BlockProps): ReactNode {
  const { markdown, sources, language, onLongPress } = props;
  const [segment, ...otherSegments] = splitAtTags(markdown.trim(), sources);
  if (!segment) return null;
  if (segment.type === 'text' || otherSegments.length > 0) {
    return <TextBlock {...props} {...splitPlainSuffix(markdown)} />;
  }
  if (segment.type === 'notice')
    return <VerificationNotice notice={segment.notice} language={language} />;
  return <SourceBlock source={segment.source} language={language} onLongPress={onLongPress} />;
});

const BlockGroup = memo(function BlockGroup({
  markdown,
  hasCursor,
  ...blockProps
}: BlockProps): ReactNode {
  const blocks = splitBlocks(markdown);
  return blocks.map((block, index) => (
    <Block
      key={index}
      {...blockProps}
      markdown={block}
      hasCursor={hasCursor && index === blocks.length - 1}
    />
  ));
});

interface AnswerBodyProps {
  answer: Pick<Message, 'text' | 'sources' | 'language' | 'status'>;
  onLongPress?: () => void;
}

export function AnswerBody({
  answer: { text, sources, language, status },
  onLongPress,
}: AnswerBodyProps): ReactNode {
  const groups = splitBlocks(text, MIN_GROUP_LENGTH);
  return groups.map((group, index) => (
    <BlockGroup
      key={index}
      markdown={group}
      sources={sources}
      language={language}
      hasCursor={status === 'streaming' && index === groups.length - 1}
      onLongPress={onLongPress}
    />
  ));
}
