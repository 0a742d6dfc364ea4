import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import type { ButtonProps } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowLayout } from '@/components/common/use-is-narrow-layout';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useDictation, useDictationLanguage } from '@/hooks/voice/use-dictation';

import { DictationLanguageChips } from './DictationLanguageChips';
import { LiveTranscript } from './LiveTranscript';
import { VoiceIndicator } from './VoiceIndicator';

function LanguageButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useDictationLanguage();
  const name = LANGUAGE_NAMES[language];
  return (
    <Touchable
      aria-label={t('voice.dictation.currentLanguage', { name })}
      onPress={onPress}
      style={styles.languageButton}
    >
      <AppIcon name="translate" size={18} color="primary" />
      <AppText variant="secondary" weight="semibold" color="primary" language={language}>
        {name}
      </AppText>
      <AppIcon name="chevron-down" size={18} color="primary" />
    </Touchable>
  );
}

function ListeningContent(): ReactNode {
  const { t } = useTranslation();
  const { transcript, resumeDictation } = useDictation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const isNarrow = useIsNarrowLayout();

  function handleLanguageChange(): void {
    setIsChoosingLanguage(false);
    void resumeDictation();
  }

  return (
    <>
      {!isChoosingLanguage && <VoiceIndicator icon="microphone" size={isNarrow ? 96 : 136} />}
      <LiveTranscript transcript={transcript} />
      {isChoosingLanguage ? (
        <DictationLanguageChips onChange={handleLanguageChange} />
      ) : (
        <LanguageButton onPress={() => setIsChoosingLanguage(true)} />
      )}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('voice.dictation.privacy')}
      </AppText>
    </>
  );
}

/** Only Cancel discards the transcript; every other way of closing appends it to the draft. */
export function DictationDialog(): ReactNode {
  const { t } = useTranslation();
  const {
    isOpen,
    isStopping,
    transcript,
    errorCode,
    finishDictation,
    discardDictation,
    resumeDictation,
  } = useDictation();

  if (!errorCode) {
    return (
      <Dialog
        isOpen={isOpen}
        onClose={finishDictation}
        title={t('voice.listening')}
        actions={[
          { label: t('common.cancel'), variant: 'outlined', onPress: discardDictation },
          { label: t('common.done'), isLoading: isOpen && isStopping, onPress: finishDictation },
        ]}
      >
        <ListeningContent />
      </Dialog>
    );
  }

  const isLanguageError = errorCode === 'language_unsupported';
  const closeAction: ButtonProps = {
    label: t(transcript ? 'common.done' : 'common.close'),
    variant: 'outlined',
    onPress: finishDictation,
  };
  const recoveryAction: ButtonProps =
    errorCode === 'permission_denied'
      ? {
          label: t('common.openSystemSettings'),
          onPress: () => finishDictation().then(() => Linking.openSettings()),
        }
      : { label: t('common.retry'), onPress: resumeDictation };
  return (
    <Dialog
      isOpen={isOpen}
      onClose={finishDictation}
      icon={isLanguageError ? 'translate' : 'microphone-off'}
      title={t('voice.dictation.errorTitle')}
      message={[t(`voice.errors.${errorCode}`), t('voice.dictation.canStillType')].join(' ')}
      actions={isLanguageError ? [closeAction] : [closeAction, recoveryAction]}
    >
      {transcript !== '' && <LiveTranscript transcript={transcript} />}
      {isLanguageError && <DictationLanguageChips onChange={resumeDictation} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
