import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorText } from '@/components/common/ErrorText';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { NameDialog } from '@/components/history/NameDialog';
import { useProjectActions } from '@/hooks/projects/use-projects';
import { getErrorCode } from '@contracts/errors';
import type { Project } from '@contracts/projects';

interface ProjectMenuProps {
  project: Project;
  onDeleted?: () => void;
}

/** A button with the menu and dialogs that rename or delete `project`. */
export function ProjectMenu({ project, onDeleted }: ProjectMenuProps): ReactNode {
  const { t } = useTranslation();
  const { renameProject, deleteProject } = useProjectActions();
  const deletion = useMutation({ mutationFn: deleteProject, onSuccess: onDeleted });
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('history.optionsFor', { title: project.name })}
        size={20}
        color="onSurfaceVariant"
        onPress={() => setOverlay('menu')}
      />
      <MenuSheet
        title={project.name}
        isContentTitle
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        items={[
          {
            icon: 'pencil-outline',
            title: t('projects.rename'),
            onPress: () => setOverlay('rename'),
          },
          {
            icon: 'trash-can-outline',
            title: t('projects.delete'),
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'rename' && (
        <NameDialog
          title={t('projects.rename')}
          submitLabel={t('common.save')}
          initialName={project.name}
          onSubmit={(name) => renameProject(project.id, name)}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        onClose={closeOverlay}
        icon="trash-can-outline"
        isDestructive
        title={t('projects.deleteTitle')}
        message={t('projects.deleteMessage')}
        confirmAction={{
          label: t('common.delete'),
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(project.id),
        }}
      >
        {deletion.error && <ErrorText message={t(`errors.${getErrorCode(deletion.error)}`)} />}
      </ConfirmDialog>
    </>
  );
}
