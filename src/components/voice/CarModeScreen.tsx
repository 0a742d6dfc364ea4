import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useCarMode } from '@/hooks/voice/use-car-mode';

import { CarModeButton } from './CarModeButton';
import { CarModeControl } from './CarModeControl';
import { DictationLanguageChips } from './DictationLanguageChips';

function LanguageAction({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function openDialog(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="translate" label={t('voice.dictation.language')} onPress={openDialog} />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        icon="translate"
        title={t('voice.dictation.language')}
        actions={[{ label: t('common.close'), variant: 'outlined', onPress: closeDialog }]}
      >
        <DictationLanguageChips onChange={closeDialog} />
      </Dialog>
    </>
  );
}

export function CarModeScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    phase,
    errorCode,
    isCrisis,
    isTemporary,
    canRepeat,
    performMainAction,
    stopTurn,
    repeatAnswer,
  } = useCarMode();
  const isOffline = useIsOffline();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <Screen
      title={t('voice.carModeTitle')}
      navigation="close"
      headerActions={<LanguageAction onOpen={stopTurn} />}
    >
      <View style={styles.content}>
        {isOffline && <Banner icon="cloud-off-outline" message={t('common.noConnection')} />}
        {isTemporary && <Banner icon="incognito" message={t('temporaryChat.title')} />}
        <View style={[styles.content, isLandscape && styles.row]}>
          <View style={[styles.content, isLandscape && styles.wideColumn]}>
            <CarModeControl phase={phase} errorCode={errorCode} onPress={performMainAction} />
          </View>
          <View style={isLandscape ? styles.narrowColumn : styles.buttonRow}>
            <CarModeButton
              label={t('chat.stop')}
              icon="stop"
              isDisabled={phase === 'idle'}
              onPress={stopTurn}
            />
            <CarModeButton
              label={t('voice.repeat')}
              icon="replay"
              isDisabled={!canRepeat}
              onPress={repeatAnswer}
            />
          </View>
        </View>
        {errorCode === 'permission_denied' && (
          <Button label={t('common.openSystemSettings')} onPress={() => Linking.openSettings()} />
        )}
        {isCrisis && (
          <Button
            label={t('help.title')}
            icon="hand-heart-outline"
            onPress={() => router.push('/help')}
          />
        )}
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('common.disclaimer')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  row: { flexDirection: 'row' },
  wideColumn: { flexGrow: 5, flexBasis: 0 },
  narrowColumn: { flexGrow: 2, flexBasis: 0, gap: SPACING.md },
  buttonRow: { flexDirection: 'row', gap: SPACING.md },
});
