import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/layout';
import { useChatState } from '@/hooks/chat/use-chat';
import { useQuestionActions } from '@/hooks/chat/use-question-actions';
import { isAnswerInProgress, type Message } from '@contracts/messages';

import { AnswerCard } from './AnswerCard';
import { FollowUpChips } from './FollowUpChips';

function InterruptionNotice({
  isFailed,
  canRetry,
}: {
  isFailed: boolean;
  canRetry: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { retryLastAnswer } = useQuestionActions();
  return (
    <>
      {isFailed ? (
        <Banner icon="alert-circle-outline" tone="error" message={t('chat.status.failed')} />
      ) : (
        <Banner icon="pause-circle-outline" message={t('chat.status.stopped')} />
      )}
      {canRetry && (
        <Button
          variant="tonal"
          isCompact
          icon="refresh"
          label={t('common.retry')}
          onPress={retryLastAnswer}
          style={styles.retry}
        />
      )}
    </>
  );
}

interface AnswerRowProps {
  message: Message;
  isLast: boolean;
}

export function AnswerRow({ message, isLast }: AnswerRowProps): ReactNode {
  const liveAnswer = useChatState((state) =>
    state.liveAnswer?.id === message.id ? state.liveAnswer : null,
  );
  // A stored answer that is in progress belongs to a stream that this device is not reading.
  const storedAnswer: Message = isAnswerInProgress(message)
    ? { ...message, status: 'stopped' }
    : message;
  const answer = liveAnswer ?? storedAnswer;
  const isInterrupted = answer.status === 'stopped' || answer.status === 'failed';
  return (
    <View style={styles.row}>
      {(liveAnswer !== null || answer.text !== '') && <AnswerCard answer={answer} />}
      {isInterrupted && (
        <InterruptionNotice isFailed={answer.status === 'failed'} canRetry={isLast} />
      )}
      {isLast && answer.status === 'done' && <FollowUpChips answer={answer} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm }, retry: { alignSelf: 'flex-start' } });
