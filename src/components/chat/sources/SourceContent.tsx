import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ScriptureText } from '@/components/common/ScriptureText';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { joinLabels } from '@/i18n/source-labels';
import type {
  HadithSource,
  LibrarySource,
  QuranSource,
  SupplicationSource,
} from '@contracts/sources';

import { LanguageLabel } from './LanguageLabel';
import { SchoolPositions } from './SchoolPositions';
import { VerseText } from './VerseText';

const CLAMPED_LINE_COUNTS = { arabic: 4, translation: 8 };

interface ContentProps<Kind = LibrarySource> {
  source: Kind;
  language: string;
  /** Shows only the first lines of a hadith. */
  isClamped?: boolean;
}

function ArabicWithTranslation({
  source,
  language,
  isClamped,
}: ContentProps<QuranSource | HadithSource | SupplicationSource>): ReactNode {
  const { colors } = useAppearance();
  const { translation } = source;
  const lineCounts = isClamped ? CLAMPED_LINE_COUNTS : undefined;
  const ruleColor = source.kind === 'quran' ? colors.scriptureOutline : colors.outlineVariant;
  return (
    <View>
      {source.kind === 'quran' && <VerseText verses={source.verses} />}
      {source.kind === 'dua' && <ScriptureText>{source.arabic}</ScriptureText>}
      {source.kind === 'hadith' && (
        <ScriptureText isCompact numberOfLines={lineCounts?.arabic}>
          {source.arabic}
        </ScriptureText>
      )}
      {translation && (
        <View style={[styles.translation, { borderColor: ruleColor }]}>
          {source.kind === 'dua' && source.transliteration !== null && (
            <AppText variant="secondary" color="onSurfaceVariant" isContent>
              {source.transliteration}
            </AppText>
          )}
          <LanguageLabel textLanguage={translation.language} language={language} />
          <AppText
            testID="source-translation"
            variant="translation"
            numberOfLines={lineCounts?.translation}
            language={translation.language}
            accessibilityLanguage={translation.language}
          >
            {translation.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

function SourceText({ source, language, isClamped }: ContentProps): ReactNode {
  if (source.kind !== 'fiqh' && source.kind !== 'term')
    return <ArabicWithTranslation source={source} language={language} isClamped={isClamped} />;
  return (
    <>
      {source.kind === 'term' && (
        <AppText variant="heading" language="ar">
          {source.arabic}
        </AppText>
      )}
      <LanguageLabel textLanguage={source.language} language={language} />
      {source.kind === 'fiqh' ? (
        <SchoolPositions source={source} language={language} />
      ) : (
        <AppText variant="secondary" language={source.language}>
          {source.definition}
        </AppText>
      )}
    </>
  );
}

/** The stored text of a library source with its grade and attribution. */
export function SourceContent({ source, language, isClamped }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const reference = source.kind === 'dua' ? source.reference : null;
  return (
    <View style={styles.content}>
      <SourceText source={source} language={language} isClamped={isClamped} />
      {isClamped && (
        <AppText variant="secondary" weight="semibold" color="primary" language={language}>
          {t('sources.readInFull', { lng: language })}
        </AppText>
      )}
      <View style={styles.credit}>
        {source.kind === 'hadith' && <Badge label={source.grade} language={language} />}
        <AppText variant="caption" color="onSurfaceVariant" isContent style={styles.attribution}>
          {joinLabels([reference, source.attribution], language)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  translation: { gap: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: 1 },
  credit: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  attribution: { flexShrink: 1 },
});
