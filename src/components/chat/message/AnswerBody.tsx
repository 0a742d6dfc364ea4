import { memo, type ReactNode, useMemo } from 'react';

import { SourceBlock } from '@/components/chat/sources/SourceBlock';
import { VerificationNotice } from '@/components/chat/sources/VerificationNotice';
import { splitAtTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import type { Source } from '@contracts/sources';

import { AnswerParagraph } from './AnswerParagraph';
import { appendPlainText, parseMarkdown, splitBlocks, splitPlainSuffix } from './parse-markdown';

/**
 * The minimum part length at each level of splitting; the last level yields single blocks. React skips
 * a finished group as a whole, so a chunk costs about the same in a long answer as in a short one.
 */
const MIN_PART_LENGTHS = [8_000, 1_000, 0];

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

function GroupParts({
  level,
  markdown,
  hasCursor,
  ...blockProps
}: BlockProps & { level: number }): ReactNode {
  const parts = splitBlocks(markdown, MIN_PART_LENGTHS[level]);
  const isLastLevel = level === MIN_PART_LENGTHS.length - 1;
  return parts.map((part, index) => {
    const partProps = {
      ...blockProps,
      markdown: part,
      hasCursor: hasCursor && index === parts.length - 1,
    };
    return isLastLevel ? (
      <Block key={index} {...partProps} />
    ) : (
      <BlockGroup key={index} level={level + 1} {...partProps} />
    );
  });
}

const BlockGroup = memo(GroupParts);

interface AnswerBodyProps {
  answer: Pick<Message, 'text' | 'sources' | 'language' | 'status'>;
  onLongPress?: () => void;
}

export function AnswerBody({
  answer: { text, sources, language, status },
  onLongPress,
}: AnswerBodyProps): ReactNode {
  return (
    <BlockGroup
      level={0}
      markdown={text}
      sources={sources}
      language={language}
      hasCursor={status === 'streaming'}
      onLongPress={onLongPress}
    />
  );
}
