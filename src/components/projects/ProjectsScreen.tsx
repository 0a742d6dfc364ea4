import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { NameDialog } from '@/components/history/NameDialog';
import { SyncPlaceholder } from '@/components/history/SyncPlaceholder';
import { useSortedConversations } from '@/hooks/history/use-history';
import { useCanEditProjects, useProjectActions, useProjects } from '@/hooks/projects/use-projects';

import { ProjectMenu } from './ProjectMenu';
import { ProjectsIntroduction, ReadOnlyNotice } from './ProjectsUpgrade';

function ProjectList(): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects();
  const conversations = useSortedConversations();
  const canEdit = useCanEditProjects();

  if (projects.length === 0) {
    return (
      <SyncPlaceholder collectionName="projects">
        <EmptyState
          icon="folder-outline"
          title={t('projects.emptyTitle')}
          message={t('projects.description')}
        />
      </SyncPlaceholder>
    );
  }
  return (
    <Section>
      {projects.map((project) => (
        <View key={project.id} style={styles.row}>
          <View style={styles.link}>
            <ListRow
              icon="folder-outline"
              isContent
              title={project.name}
              trailing={canEdit ? null : undefined}
              description={t('projects.chatCount', {
                count: conversations.filter(({ projectId }) => projectId === project.id).length,
              })}
              onPress={() => router.navigate(`/projects/${project.id}`)}
            />
          </View>
          {canEdit && <ProjectMenu project={project} />}
        </View>
      ))}
    </Section>
  );
}

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasProjects = useProjects().length > 0;
  const canEdit = useCanEditProjects();
  const { createProject } = useProjectActions();
  const [isCreating, setIsCreating] = useState(false);

  if (!canEdit && !hasProjects) {
    return (
      <Screen title={t('projects.title')}>
        <ProjectsIntroduction />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('projects.title')}
      footer={
        canEdit ? (
          <Button icon="plus" label={t('projects.create')} onPress={() => setIsCreating(true)} />
        ) : (
          <ReadOnlyNotice />
        )
      }
    >
      <ProjectList />
      {isCreating && (
        <NameDialog
          title={t('projects.create')}
          submitLabel={t('projects.createAction')}
          onSubmit={createProject}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
