import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceBlock } from '@/components/chat/sources/SourceBlock';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { type Tone, TONE_COLORS } from '@/components/common/tones';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import type { QuoteResult } from '@contracts/library';

import { MarkedWording } from './MarkedWording';

const MAX_QUOTE_LINE_COUNT = 4;

const STATUS_STYLES: Record<QuoteResult['status'], { icon: IconName; tone: Tone }> = {
  exact: { icon: 'check-decagram', tone: 'primary' },
  different: { icon: 'not-equal-variant', tone: 'error' },
  similar: { icon: 'approximately-equal', tone: 'neutral' },
  not_found: { icon: 'help-circle-outline', tone: 'neutral' },
};

function ResultHeader({ result: { status, isTranslation } }: { result: QuoteResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { icon, tone } = STATUS_STYLES[status];
  // Translators word a text differently, so a differing translation is no error.
  const isOtherTranslation = isTranslation && status === 'different';
  const { content, background } = TONE_COLORS[isOtherTranslation ? 'neutral' : tone];
  const message = isOtherTranslation
    ? t('checkQuote.otherTranslation')
    : t(`checkQuote.results.${status}.message`);
  return (
    <View style={[styles.header, { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={28} color={content} />
      <View style={styles.headerTexts}>
        <AppText role="heading" weight="semibold">
          {t(`checkQuote.results.${status}.title`)}
        </AppText>
        <AppText variant="secondary" color={content}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

export function QuoteResultCard({ result }: { result: QuoteResult }): ReactNode {
  const { t } = useTranslation();
  const { text, difference, isTranslation, sources, language } = result;
  return (
    <Card testID="quote-result">
      <ResultHeader result={result} />
      <View style={styles.body}>
        {difference ? (
          <>
            <MarkedWording
              label={t('checkQuote.yourText')}
              words={difference.quotedWords}
              tone="error"
            />
            <MarkedWording
              label={t('checkQuote.libraryText')}
              words={difference.storedWords}
              tone="primary"
              isScripture={!isTranslation}
            />
          </>
        ) : (
          <AppText color="onSurfaceVariant" isContent numberOfLines={MAX_QUOTE_LINE_COUNT}>
            {text}
          </AppText>
        )}
        {sources.map((source) => (
          <SourceBlock key={source.id} source={source} language={language} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  headerTexts: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg },
});
