import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useDictation } from '@/hooks/voice/use-dictation';

import { DictationDialog } from './DictationDialog';

export function DictationButton(): ReactNode {
  const { t } = useTranslation();
  const { startDictation, isOpen, errorCode } = useDictation();

  useEffect(() => {
    if (isOpen && errorCode)
      AccessibilityInfo.announceForAccessibility(t(`voice.errors.${errorCode}`));
  }, [isOpen, errorCode, t]);

  return (
    <>
      <IconButton
        icon="microphone-outline"
        label={t('voice.dictation.start')}
        color="onSurfaceVariant"
        onPress={startDictation}
      />
      <DictationDialog />
    </>
  );
}
