import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useChatNavigation, useChatState } from '@/hooks/chat/use-chat';
import { playLightHaptic } from '@/hooks/haptics';
import { useConversationMutations } from '@/hooks/history/use-conversation-mutations';
import { useExcerpt } from '@/hooks/history/use-history-search';
import { useAppearance } from '@/hooks/use-appearance';
import type { SearchResult } from '@/services/history/search-index';

import { ConversationMenuContext } from './ConversationMenuHost';
import { HighlightedText } from './HighlightedText';
import { type RowAction, SwipeableRow, type SwipeProps } from './SwipeableRow';

export interface SharedRowProps {
  /** The search terms to highlight. */
  terms?: string[];
  /** The colour behind the list. A row must be opaque to cover its swipe actions. */
  background: 'surface' | 'background';
  /** Called when a row has made its conversation the open chat. */
  onOpened: () => void;
}

export function ConversationRow({
  conversation,
  match,
  terms = [],
  background,
  onOpened,
  isSwiped,
  onChangeSwiped,
}: SearchResult & SharedRowProps & SwipeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { openConversation } = useChatNavigation();
  const { deleteConversation } = useConversationMutations();
  const setMenuState = use(ConversationMenuContext);
  const isOpen = useChatState((state) => state.conversationId === conversation.id);
  const excerpt = useExcerpt({ conversation, match }, terms);
  // Search highlights have the colour of the selection.
  const isSelected = isOpen && terms.length === 0;
  const actions: RowAction[] = [
    {
      name: 'rename',
      label: t('history.rename'),
      icon: 'pencil-outline',
      perform: () => setMenuState({ conversation, overlay: 'rename' }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      perform: () => deleteConversation(conversation.id),
    },
  ];

  function openChat(): void {
    if (isSwiped) return;
    void openConversation(conversation.id, match?.messageId);
    onOpened();
  }

  function openMenu(): void {
    playLightHaptic();
    setMenuState({ conversation, overlay: 'menu' });
  }

  return (
    <SwipeableRow actions={actions} isSwiped={isSwiped} onChangeSwiped={onChangeSwiped}>
      <View
        style={[
          styles.row,
          { backgroundColor: colors[isSelected ? 'primaryContainer' : background] },
        ]}
      >
        <Touchable
          testID="conversation"
          accessibilityState={{ selected: isOpen }}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
          }
          onPress={openChat}
          onLongPress={openMenu}
          style={styles.texts}
        >
          <HighlightedText
            text={conversation.title}
            terms={terms}
            weight="medium"
            numberOfLines={1}
            isAlignedWithUi
          />
          {excerpt !== '' && (
            <HighlightedText
              text={excerpt}
              terms={terms}
              variant="secondary"
              color="onSurfaceVariant"
              numberOfLines={match ? 2 : 1}
              isAlignedWithUi
            />
          )}
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('history.optionsFor', { title: conversation.title })}
          size={20}
          color="onSurfaceVariant"
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  texts: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: MIN_TOUCH_SIZE,
  },
  menuButton: { position: 'absolute', end: 0 },
});
