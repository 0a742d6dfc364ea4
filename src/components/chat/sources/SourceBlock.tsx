import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { ColorToken } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { openSourceSheet } from '@/hooks/sources/use-source-sheet';
import { formatSourceTitle } from '@/i18n/source-labels';
import { getLanguageDirection } from '@contracts/languages';
import type { Source } from '@contracts/sources';

import { SOURCE_ICONS } from './source-icons';
import { SourceContent } from './SourceContent';
import { SourceFrame } from './SourceFrame';

/** A longer hadith would fill more than a screen of the answer; its sheet shows all of it. */
const MAX_UNCLAMPED_LENGTH = 700;

const ACCENT_COLORS: Partial<Record<Source['kind'], ColorToken>> = {
  quran: 'scripture',
  file: 'onSurface',
};

interface SourceBlockProps {
  source: Source;
  /** The answer's language, which sets the block's direction and labels. */
  language: string;
  onLongPress?: () => void;
}

export function SourceBlock({ source, language, onLongPress }: SourceBlockProps): ReactNode {
  const { t } = useTranslation();
  const color = ACCENT_COLORS[source.kind] ?? 'primary';
  const isClamped = source.kind === 'hadith' && source.arabic.length > MAX_UNCLAMPED_LENGTH;
  const pressProps = { onPress: () => openSourceSheet(source, language), onLongPress };
  return (
    <SourceFrame testID={`source-block-${source.kind}`} kind={source.kind} language={language}>
      <Touchable {...pressProps} accessibilityHint={t('sources.openHint')} style={styles.header}>
        <AppIcon name={SOURCE_ICONS[source.kind]} size={18} color={color} />
        <View style={styles.titles}>
          {source.kind === 'file' && (
            <AppText variant="caption" color="onSurfaceVariant" language={language}>
              {t('sources.kinds.file', { lng: language })}
            </AppText>
          )}
          <AppText
            variant="secondary"
            weight="semibold"
            color={color}
            language={language}
            style={styles.title}
          >
            {formatSourceTitle(source, language)}
          </AppText>
        </View>
        <AppIcon
          name="chevron-right"
          size={18}
          color={color}
          direction={getLanguageDirection(language)}
        />
      </Touchable>
      {source.kind !== 'file' && (
        // Not accessible as a whole, so that the Arabic and the translation each take focus.
        <Pressable {...pressProps} accessible={false} tabIndex={-1} style={styles.body}>
          <SourceContent source={source} language={language} isClamped={isClamped} />
        </Pressable>
      )}
    </SourceFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '100%' },
  body: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
