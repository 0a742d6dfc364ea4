import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { MenuSheet } from '@/components/common/MenuSheet';
import { SPACING } from '@/constants/layout';
import { useAnswerActions, usePerformAction } from '@/hooks/chat/use-answer-actions';
import { playLightHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/use-toast';
import { isAnswerInProgress, type Message } from '@contracts/messages';

import { AnswerBody } from './AnswerBody';
import { AnswerFooter } from './AnswerFooter';
import { AskingIndicator } from './AskingIndicator';

interface AnswerActionsProps {
  answer: Message;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

function AnswerActions({ answer, isMenuOpen, onCloseMenu }: AnswerActionsProps): ReactNode {
  const { t } = useTranslation();
  const actions = useAnswerActions(answer);
  const performAction = usePerformAction(showToast);
  const menuItems = actions.map((action) => ({
    title: action.label,
    icon: action.icon,
    onPress: () => performAction(action),
  }));
  return (
    <>
      <AnswerFooter answer={answer} actions={actions} />
      <MenuSheet
        title={t('chat.answerMenuTitle')}
        items={menuItems}
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
      />
    </>
  );
}

/** An answer with its footer and its long-press sheet. */
export function AnswerCard({ answer }: { answer: Message }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFinished = !isAnswerInProgress(answer);

  function openMenu(): void {
    playLightHaptic();
    setIsMenuOpen(true);
  }

  const onLongPress = isFinished ? openMenu : undefined;
  return (
    <View>
      <Card testID="answer">
        {/* Not accessible as a whole, so that each paragraph takes focus. */}
        <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress} style={styles.body}>
          {answer.text === '' ? (
            <AskingIndicator />
          ) : (
            <AnswerBody answer={answer} onLongPress={onLongPress} />
          )}
        </Pressable>
      </Card>
      {isFinished && (
        <AnswerActions
          answer={answer}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACING.lg, gap: SPACING.md } });
