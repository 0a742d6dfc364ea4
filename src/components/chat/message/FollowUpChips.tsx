import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useQuestionActions } from '@/hooks/chat/use-question-actions';
import { useAppearance } from '@/hooks/use-appearance';
import type { Message } from '@contracts/messages';
import { getTextDirection } from '@contracts/text-direction';

export function FollowUpChips({ answer: { followUps, language } }: { answer: Message }): ReactNode {
  const { colors } = useAppearance();
  const { sendQuestion } = useQuestionActions();
  const direction = getTextDirection(followUps.join(' '));
  return (
    <View style={[styles.chips, { direction }]}>
      {followUps.map((followUp, index) => (
        <Touchable
          key={index}
          testID="follow-up"
          onPress={() => sendQuestion(followUp)}
          style={[
            styles.chip,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <AppIcon name="arrow-right-bottom" size={16} color="primary" direction={direction} />
          <AppText variant="secondary" language={language} style={styles.label}>
            {followUp}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-start', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
});
