import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { NameDialog } from '@/components/history/NameDialog';
import { useConversationMutations } from '@/hooks/history/use-conversation-mutations';
import { useProjectActions, useProjects } from '@/hooks/projects/use-projects';
import type { Conversation } from '@contracts/conversations';

interface MoveToProjectSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function MoveToProjectSheet({
  conversation,
  isOpen,
  onClose,
}: MoveToProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const { moveConversation } = useConversationMutations();
  const { createProject } = useProjectActions();
  const [isCreating, setIsCreating] = useState(false);
  const projectItems = useProjects()
    .filter(({ id }) => id !== conversation.projectId)
    .map(({ id, name }): ListRowProps => ({
      icon: 'folder-outline',
      title: name,
      isContent: true,
      onPress: () => moveConversation(conversation.id, id),
    }));

  return (
    <>
      <MenuSheet
        title={t('projects.moveChat')}
        items={[
          ...projectItems,
          { icon: 'plus', title: t('projects.create'), onPress: () => setIsCreating(true) },
        ]}
        isOpen={isOpen}
        onClose={onClose}
      />
      {isCreating && (
        <NameDialog
          title={t('projects.create')}
          submitLabel={t('projects.createAction')}
          onSubmit={async (name) =>
            moveConversation(conversation.id, (await createProject(name)).id)
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
