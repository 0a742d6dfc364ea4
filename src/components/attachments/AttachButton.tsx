import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/constants/layout';
import { useAttachFlow } from '@/hooks/attachments/use-attach-flow';

import { AttachSheet } from './AttachSheet';
import { UpgradePrompt } from './UpgradePrompt';

function CameraDeniedDialog({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();

  function openSystemSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      icon="camera-off-outline"
      title={t('attachments.cameraDeniedTitle')}
      message={t('attachments.cameraDeniedMessage')}
      cancelLabel={t('common.notNow')}
      confirmAction={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
    />
  );
}

export function AttachButton(): ReactNode {
  const { t } = useTranslation();
  const flow = useAttachFlow();
  const { canAttachFiles, openOverlay, closeOverlay } = flow;
  return (
    <View>
      <IconButton
        icon="paperclip"
        label={t('attachments.attach')}
        accessibilityHint={canAttachFiles ? undefined : t('attachments.upgradeMessage')}
        color="onSurfaceVariant"
        onPress={flow.startFlow}
      />
      {!canAttachFiles && (
        <View style={styles.lockBadge}>
          <AppIcon name="lock" size={12} />
        </View>
      )}
      <AttachSheet flow={flow} />
      <UpgradePrompt
        isOpen={openOverlay === 'upgradePrompt'}
        onClose={closeOverlay}
        onOpenPlans={flow.openPlans}
      />
      <CameraDeniedDialog isOpen={openOverlay === 'cameraDenied'} onClose={closeOverlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  lockBadge: { position: 'absolute', end: SPACING.xs, bottom: SPACING.sm, pointerEvents: 'none' },
});
