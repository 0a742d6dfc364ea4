import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { MoveToProjectSheet } from '@/components/projects/MoveToProjectSheet';
import { useConversationMutations } from '@/hooks/history/use-conversation-mutations';
import { useCanEditProjects } from '@/hooks/projects/use-projects';
import type { Conversation } from '@contracts/conversations';

import { NameDialog } from './NameDialog';

interface MenuState {
  /** Stays set after closing, so that a sheet keeps its content while it slides out. */
  conversation: Conversation;
  overlay: 'menu' | 'rename' | 'move' | null;
}

export const ConversationMenuContext = createContext<(state: MenuState) => void>(() => {});

interface ConversationOverlaysProps extends MenuState {
  onChangeOverlay: (overlay: MenuState['overlay']) => void;
}

function ConversationOverlays({
  conversation,
  overlay,
  onChangeOverlay,
}: ConversationOverlaysProps): ReactNode {
  const { t } = useTranslation();
  const { renameConversation, moveConversation, deleteConversation } = useConversationMutations();
  const canEditProjects = useCanEditProjects();
  const { id, title, projectId } = conversation;
  const closeOverlay = (): void => onChangeOverlay(null);
  const items: (ListRowProps | false)[] = [
    {
      icon: 'pencil-outline',
      title: t('history.rename'),
      onPress: () => onChangeOverlay('rename'),
    },
    canEditProjects && {
      icon: 'folder-outline',
      title: t('projects.moveChat'),
      onPress: () => onChangeOverlay('move'),
    },
    canEditProjects &&
      projectId !== null && {
        icon: 'folder-remove-outline',
        title: t('projects.removeChat'),
        onPress: () => moveConversation(id, null),
      },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteConversation(id),
    },
  ];

  return (
    <>
      <MenuSheet
        title={title}
        isContentTitle
        items={items.filter((item) => item !== false)}
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
      />
      <MoveToProjectSheet
        conversation={conversation}
        isOpen={overlay === 'move'}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && (
        <NameDialog
          title={t('history.renameTitle')}
          submitLabel={t('common.save')}
          initialName={title}
          onSubmit={(name) => renameConversation(id, name)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

/** Holds one menu, rename dialog and project picker for all rows, which the list recycles. */
export function ConversationMenuHost({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<MenuState | null>(null);
  return (
    <ConversationMenuContext value={setState}>
      {children}
      {state && (
        <ConversationOverlays
          {...state}
          onChangeOverlay={(overlay) => setState({ ...state, overlay })}
        />
      )}
    </ConversationMenuContext>
  );
}
