import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScriptureText } from '@/components/common/ScriptureText';
import { TONE_COLORS } from '@/components/common/tones';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import type { MarkedWord } from '@contracts/library';

interface MarkedWordingProps {
  label: string;
  words: MarkedWord[];
  tone: 'error' | 'primary';
  /** Only stored Arabic is set in the Mushaf font. */
  isScripture?: boolean;
}

/** A text with its differing words highlighted, underlined, and listed for screen readers. */
export function MarkedWording({ label, words, tone, isScripture }: MarkedWordingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { content, background } = TONE_COLORS[tone];
  const markStyle = [styles.mark, { color: colors[content], backgroundColor: colors[background] }];
  const joinWords = (selection: MarkedWord[]): string =>
    selection.map(({ text }) => text).join(' ');
  const differingText = joinWords(words.filter(({ isDifferent }) => isDifferent));
  const spans = words.map(({ text, isDifferent }, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {isDifferent ? (
        <Text testID="differing-word" style={markStyle}>
          {text}
        </Text>
      ) : (
        text
      )}
    </Fragment>
  ));
  return (
    <View
      accessible
      accessibilityHint={differingText && t('checkQuote.differingWords', { words: differingText })}
      style={styles.wording}
    >
      <AppText variant="caption" weight="semibold" color="onSurfaceVariant">
        {label}
      </AppText>
      {isScripture ? (
        <ScriptureText>{spans}</ScriptureText>
      ) : (
        <AppText variant="subheading" weight="regular" isContent plainText={joinWords(words)}>
          {spans}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { gap: SPACING.xs },
  mark: { textDecorationLine: 'underline' },
});
