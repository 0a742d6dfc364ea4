import type { ReactNode } from 'react';

import { AppText, type AppTextProps, TextSpan } from '@/components/common/AppText';
import { useAppearance } from '@/hooks/use-appearance';
import { findMatchRanges } from '@contracts/text-normalization';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactNode {
  const { colors } = useAppearance();
  const ranges = terms.length > 0 ? findMatchRanges(text, terms) : [];
  return (
    <AppText isContent plainText={text} {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end, start),
        <TextSpan
          key={start}
          testID="search-match"
          weight="semibold"
          color="onPrimaryContainer"
          style={{ backgroundColor: colors.primaryContainer }}
        >
          {text.slice(start, end)}
        </TextSpan>,
      ])}
      {text.slice(ranges.at(-1)?.end)}
    </AppText>
  );
}
