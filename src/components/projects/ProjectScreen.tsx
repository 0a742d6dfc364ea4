import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { GroupedConversationList } from '@/components/history/ConversationList';
import { ConversationMenuHost } from '@/components/history/ConversationMenuHost';
import { returnToChat } from '@/components/history/return-to-chat';
import { SyncPlaceholder } from '@/components/history/SyncPlaceholder';
import { useChatNavigation } from '@/hooks/chat/use-chat';
import { useSortedConversations } from '@/hooks/history/use-history';
import { useCanEditProjects, useProject } from '@/hooks/projects/use-projects';
import { useGoBack } from '@/hooks/use-go-back';

import { ProjectMenu } from './ProjectMenu';
import { ReadOnlyNotice } from './ProjectsUpgrade';

function MissingProjectScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <SyncPlaceholder collectionName="projects">
        <EmptyState
          icon="folder-remove-outline"
          title={t('projects.notFound')}
          action={{ label: t('projects.title'), onPress: () => router.dismissTo('/projects') }}
        />
      </SyncPlaceholder>
    </Screen>
  );
}

export function ProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const conversations = useSortedConversations().filter(
    (conversation) => conversation.projectId === projectId,
  );
  const canEdit = useCanEditProjects();
  const { startNewChat } = useChatNavigation();
  const goBack = useGoBack();
  const isEmpty = conversations.length === 0;

  function startChat(): void {
    startNewChat({ projectId });
    returnToChat();
  }

  if (!project) return <MissingProjectScreen />;
  return (
    <ConversationMenuHost>
      <Screen
        title={project.name}
        isContentTitle
        isScrollable={isEmpty}
        headerActions={canEdit && <ProjectMenu project={project} onDeleted={goBack} />}
        footer={
          canEdit ? (
            <Button icon="square-edit-outline" label={t('projects.newChat')} onPress={startChat} />
          ) : (
            <ReadOnlyNotice />
          )
        }
      >
        {isEmpty ? (
          <EmptyState
            icon="forum-outline"
            title={t('projects.noChatsTitle')}
            message={canEdit ? t('projects.noChatsMessage') : undefined}
          />
        ) : (
          <GroupedConversationList
            conversations={conversations}
            background="background"
            onOpened={returnToChat}
          />
        )}
      </Screen>
    </ConversationMenuHost>
  );
}
