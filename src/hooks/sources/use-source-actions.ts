import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatSourceQuestion, formatSourceText } from '@/i18n/source-labels';

import { playLightHaptic } from '../haptics';
import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';
import { showToast } from '../use-toast';
import { closeSourceSheet, type SourceSelection } from './use-source-sheet';

interface SourceActions {
  copySource: () => void;
  /** Adds a question to the draft. It is not sent, because sending costs credits. */
  askAboutSource: () => void;
}

export function useSourceActions({ source, language }: SourceSelection): SourceActions {
  const { chat } = useRuntime();
  const { t } = useTranslation();
  const showError = useShowError();
  return {
    copySource() {
      playLightHaptic();
      setStringAsync(formatSourceText(source, language)).then(
        () => showToast(t('common.copied')),
        showError,
      );
    },
    askAboutSource() {
      const { draft } = chat.store.getState();
      chat.setDraft([draft, formatSourceQuestion(source, language)].filter(Boolean).join('\n'));
      closeSourceSheet();
      router.dismissTo('/');
    },
  };
}
