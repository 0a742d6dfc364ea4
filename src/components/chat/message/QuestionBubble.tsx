import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SentAttachments } from '@/components/attachments/SentAttachments';
import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import type { Message } from '@contracts/messages';

export function QuestionBubble({ question }: { question: Message }): ReactNode {
  const { colors } = useAppearance();
  return (
    <View style={styles.container}>
      {question.attachments.length > 0 && <SentAttachments attachments={question.attachments} />}
      <View testID="question" style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>
        {question.text.split(/[\r\n]+/).map((paragraph, index) => (
          <AppText key={index} selectable isContent color="onPrimaryContainer">
            {paragraph}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    maxWidth: '85%',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomEndRadius: SPACING.xs,
  },
});
