import type { ReactNode } from 'react';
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

interface ContentProps<Kind = LibrarySource> {
  source: Kind;
  language: string;
}

function ArabicWithTranslation({
  source,
  language,
}: ContentProps<QuranSource | HadithSource | SupplicationSource>): ReactNode {
  const { colors } = useAppearance();
  const { translation } = source;
  const ruleColor = source.kind === 'quran' ? colors.scriptureOutline : colors.outlineVariant;
  return (
    <View>
      {source.kind === 'quran' && <VerseText verses={source.verses} />}
      {source.kind === 'dua' && <ScriptureText>{source.arabic}</ScriptureText>}
      {source.kind === 'hadith' && <ScriptureText isCompact>{source.arabic}</ScriptureText>}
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

function SourceText({ source, language }: ContentProps): ReactNode {
  if (source.kind !== 'fiqh' && source.kind !== 'term')
    return <ArabicWithTranslation source={source} language={language} />;
  return (
    <>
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
export function SourceContent({ source, language }: ContentProps): ReactNode {
  const reference = source.kind === 'dua' ? source.reference : null;
  return (
    <View style={styles.content}>
      <SourceText source={source} language={language} />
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
