import { memo, type ReactNode, useMemo } from 'react';

import { SourceBlock } from '@/components/chat/sources/SourceBlock';
import { VerificationNotice } from '@/components/chat/sources/VerificationNotice';
import { splitAtTags } from '@contracts/answer-tags';
import type { Message } from '@contracts/messages';
import type { Source } from '@contracts/sources';

import { AnswerParagraph } from './AnswerParagraph';
import { appendPlainText, parseMarkdown, splitBlocks, splitPlainSuffix } from './parse-markdown';

interface BlockProps {
  block: string;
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
  const { block, sources, language, onLongPress } = props;
  const [segment, ...otherSegments] = splitAtTags(block.trim(), sources);
  if (!segment) return null;
  if (segment.type === 'text' || otherSegments.length > 0) {
    return <TextBlock {...props} {...splitPlainSuffix(block)} />;
  }
  if (segment.type === 'notice')
    return <VerificationNotice notice={segment.notice} language={language} />;
  return <SourceBlock source={segment.source} language={language} onLongPress={onLongPress} />;
});

interface AnswerBodyProps {
  answer: Pick<Message, 'text' | 'sources' | 'language' | 'status'>;
  onLongPress?: () => void;
}

export function AnswerBody({
  answer: { text, sources, language, status },
  onLongPress,
}: AnswerBodyProps): ReactNode {
  const blocks = splitBlocks(text);
  return blocks.map((block, index) => (
    <Block
      key={index}
      block={block}
      sources={sources}
      language={language}
      hasCursor={status === 'streaming' && index === blocks.length - 1}
      onLongPress={onLongPress}
    />
  ));
}
