import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AttachButton } from '@/components/attachments/AttachButton';
import { DraftAttachments } from '@/components/attachments/DraftAttachments';
import { ErrorText } from '@/components/common/ErrorText';
import { IconButton } from '@/components/common/IconButton';
import { useInputProps } from '@/components/common/use-input-props';
import { DictationButton } from '@/components/voice/DictationButton';
import { RADII, SPACING } from '@/constants/layout';
import { useHasUnfinishedUploads } from '@/hooks/attachments/use-has-unfinished-uploads';
import { useChatPhase, useDraft } from '@/hooks/chat/use-chat';
import { useQuestionActions } from '@/hooks/chat/use-question-actions';
import { useAppearance } from '@/hooks/use-appearance';
import { useIsOffline } from '@/hooks/use-is-offline';
import { MAX_QUESTION_LENGTH } from '@contracts/chat';

function SendButton({ isDraftValid }: { isDraftValid: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sendDraft, stopAnswer } = useQuestionActions();
  const isOffline = useIsOffline();
  const hasUnfinishedUploads = useHasUnfinishedUploads();
  const canSend = isDraftValid && !isOffline && !hasUnfinishedUploads;

  if (useChatPhase() !== 'idle') {
    return (
      <IconButton
        icon="stop"
        label={t('chat.stop')}
        color="onPrimary"
        background="primary"
        onPress={stopAnswer}
      />
    );
  }
  return (
    <IconButton
      icon="arrow-up"
      label={t('chat.send')}
      color={canSend ? 'onPrimary' : 'onSurface'}
      background={canSend ? 'primary' : 'outlineVariant'}
      disabled={!canSend}
      onPress={sendDraft}
    />
  );
}

interface ComposerProps {
  hasMessages: boolean;
  /** Without consent only the field remains, so that a crisis message still gets the help card. */
  mayAsk: boolean;
}

export function Composer({ hasMessages, mayAsk }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [draft, setDraft] = useDraft();
  const inputProps = useInputProps(draft);
  const questionLength = draft.trim().length;
  const isTooLong = questionLength > MAX_QUESTION_LENGTH;

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isTooLong ? colors.error : colors.outlineVariant,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
      ]}
    >
      <DraftAttachments />
      <TextInput
        {...inputProps}
        multiline
        aria-label={t('chat.questionLabel')}
        placeholder={t(hasMessages ? 'chat.followUpPlaceholder' : 'chat.placeholder')}
        onChangeText={setDraft}
        style={[inputProps.style, styles.input]}
      />
      {isTooLong && (
        <View style={styles.error}>
          <ErrorText message={t('errors.question_too_long')} />
        </View>
      )}
      <View style={styles.toolbar}>
        {mayAsk && (
          <>
            <AttachButton />
            <View style={styles.spacer} />
            <DictationButton />
            <SendButton isDraftValid={questionLength > 0 && !isTooLong} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.composer, borderWidth: 1 },
  input: {
    minHeight: 44,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    // Padding scrolls with a long draft, so a margin keeps the text off the card's border.
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    textAlignVertical: 'top',
  },
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  spacer: { flex: 1 },
});
