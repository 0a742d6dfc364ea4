import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { openSourceSheet } from '@/hooks/sources/use-source-sheet';
import type { QuranSource } from '@contracts/sources';

import { VerseText } from './VerseText';

interface NeighbouringVerseProps {
  verse: QuranSource;
  language: string;
}

/** Pressing the verse makes it the subject of the sheet. */
export function NeighbouringVerse({ verse, language }: NeighbouringVerseProps): ReactNode {
  const { t } = useTranslation();
  const { translation } = verse;
  return (
    <Touchable
      testID="neighbouring-verse"
      accessibilityHint={t('sources.openHint')}
      onPress={() => openSourceSheet(verse, language)}
      style={styles.verse}
    >
      <VerseText verses={verse.verses} color="onSurfaceVariant" isCompact />
      {translation && (
        <AppText variant="translation" color="onSurfaceVariant" language={translation.language}>
          {translation.text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  verse: { paddingHorizontal: SPACING.md, borderRadius: RADII.block },
});
