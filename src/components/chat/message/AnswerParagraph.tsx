import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CitationLink } from '@/components/chat/sources/CitationLink';
import { AppText, TextSpan } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import { formatNumber } from '@/i18n/format';
import { replaceTags, splitAtTags } from '@contracts/answer-tags';
import { getLanguageDirection } from '@contracts/languages';
import type { Source } from '@contracts/sources';
import { getTextDirection } from '@contracts/text-direction';

import type { Paragraph, TextRun } from './parse-markdown';

const HEADING_VARIANTS: TextVariant[] = ['heading', 'subheading'];
const CURSOR_TEXT = '\u00A0●';
const CURSOR = (
  <TextSpan aria-hidden color="primary">
    {CURSOR_TEXT}
  </TextSpan>
);
const BULLET = '•';

interface RunProps {
  run: TextRun;
  sources: Source[];
  language: string;
}

const Run = memo(function Run({ run, sources, language }: RunProps): ReactNode {
  const content = splitAtTags(run.text, sources).map((segment, index) => {
    if (segment.type === 'source')
      return <CitationLink key={index} source={segment.source} language={language} />;
    return segment.type === 'text' ? segment.text : null;
  });
  if (!run.isBold && !run.isItalic) return content;
  return (
    <TextSpan weight={run.isBold ? 'semibold' : undefined} isItalic={run.isItalic}>
      {content}
    </TextSpan>
  );
});

interface ParagraphFrameProps {
  paragraph: Paragraph;
  plainText: string;
  language: string;
  children: ReactNode;
}

/** Puts the list marker or quotation bar on the side where the paragraph's text starts. */
function ParagraphFrame({
  paragraph: { isQuote, listDepth = 0, listMarker },
  plainText,
  language,
  children,
}: ParagraphFrameProps): ReactNode {
  const { colors } = useAppearance();
  const direction = plainText.trim() ? getTextDirection(plainText) : getLanguageDirection(language);
  const marker =
    typeof listMarker === 'number'
      ? `${formatNumber(listMarker, language)}.`
      : listMarker && BULLET;
  return (
    <View style={[styles.frame, { direction }]}>
      {isQuote && <View style={[styles.quoteBar, { backgroundColor: colors.outlineVariant }]} />}
      {listDepth > 0 && (
        <View style={[styles.marker, { minWidth: listDepth * SPACING.lg }]}>
          <AppText
            weight="semibold"
            color="primary"
            language={language}
            plainText={plainText}
            style={{ direction, writingDirection: direction }}
          >
            {marker}
          </AppText>
        </View>
      )}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

interface AnswerParagraphProps {
  paragraph: Paragraph;
  sources: Source[];
  language: string;
  hasCursor: boolean;
}

export function AnswerParagraph({
  paragraph,
  sources,
  language,
  hasCursor,
}: AnswerParagraphProps): ReactNode {
  const { runs, headingDepth, isQuote, listDepth } = paragraph;
  const plainText = replaceTags(runs.map((run) => run.text).join(''), () => '');
  const text = (
    <AppText
      testID="answer-paragraph"
      role={headingDepth ? 'heading' : undefined}
      variant={headingDepth ? HEADING_VARIANTS[headingDepth - 1] : 'body'}
      weight={headingDepth ? 'semibold' : undefined}
      language={language}
      accessibilityLanguage={language}
      plainText={plainText}
    >
      {runs.map((run, index) => (
        <Run key={index} run={run} sources={sources} language={language} />
      ))}
      {hasCursor && CURSOR}
    </AppText>
  );
  if (!isQuote && !listDepth) return text;
  return (
    <ParagraphFrame paragraph={paragraph} plainText={plainText} language={language}>
      {text}
    </ParagraphFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACING.sm },
  quoteBar: { width: 3, borderRadius: RADII.pill },
  marker: { alignItems: 'flex-end' },
  text: { flex: 1 },
});
