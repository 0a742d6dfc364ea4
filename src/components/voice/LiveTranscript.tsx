import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

/** In dp at a text scale of 1. A fixed height keeps the dialog's buttons still while the text grows. */
const FRAME_HEIGHT = 112;

/** Not a live region: a screen reader's speech would be dictated too. */
export function LiveTranscript({ transcript }: { transcript: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useAppearance();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      nestedScrollEnabled
      onContentSizeChange={() => transcript && scrollViewRef.current?.scrollToEnd()}
      style={[
        styles.frame,
        {
          height: FRAME_HEIGHT * textScale,
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
      contentContainerStyle={styles.content}
    >
      {transcript ? (
        <AppText isContent isCentered variant="subheading" weight="medium">
          {transcript}
        </AppText>
      ) : (
        <AppText variant="secondary" isCentered color="onSurfaceVariant">
          {t('voice.dictation.hint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderRadius: RADII.card, borderWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
});
