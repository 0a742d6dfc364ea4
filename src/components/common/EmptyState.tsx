import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAX_DIALOG_WIDTH, SPACING } from '@/constants/layout';
import { getErrorCode } from '@contracts/errors';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  isError?: boolean;
}

export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} isLarge isDestructive={isError} />
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="tonal" isCompact style={styles.action} {...action} />}
    </View>
  );
}

/** Names the cause of a failed load and offers a retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const isOffline = code === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      isError={!isOffline}
      title={t(isOffline ? 'common.noConnection' : 'common.errorTitle')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  texts: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, gap: SPACING.xs },
  action: { minWidth: 120 },
});
