import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/constants/layout';
import type { AnswerAction } from '@/hooks/chat/answer-action';
import { usePerformAction } from '@/hooks/chat/use-answer-actions';
import type { Message } from '@contracts/messages';

const SUCCESS_ICON_DURATION_MS = 1_500;

/** Its icon becomes a tick after the action succeeds. */
export function ActionButton({ action }: { action: AnswerAction }): ReactNode {
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const performAction = usePerformAction((successMessage) => {
    setHasSucceeded(true);
    AccessibilityInfo.announceForAccessibility(successMessage);
  });

  useEffect(() => {
    if (!hasSucceeded) return;
    const timer = setTimeout(() => setHasSucceeded(false), SUCCESS_ICON_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasSucceeded]);

  return (
    <IconButton
      icon={hasSucceeded ? 'check' : action.icon}
      label={action.label}
      size={19}
      color={hasSucceeded || action.isActive ? 'primary' : 'onSurfaceVariant'}
      onPress={() => performAction(action)}
    />
  );
}

interface AnswerFooterProps {
  answer: Message;
  actions: AnswerAction[];
}

export function AnswerFooter({ answer, actions }: AnswerFooterProps): ReactNode {
  const { t } = useTranslation();
  const sourceCount = answer.sources.filter(({ kind }) => kind !== 'file').length;
  const summary = [
    sourceCount > 0 && t('chat.sourceCount', { count: sourceCount }),
    answer.creditsCharged > 0 && t('common.creditCount', { count: answer.creditsCharged }),
  ];
  return (
    <View style={styles.footer}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={`${answer.id}/${action.id}`} action={action} />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.summary}>
        {summary.filter(Boolean).join(t('common.listSeparator'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexDirection: 'row' },
  summary: { paddingHorizontal: SPACING.xs },
});
