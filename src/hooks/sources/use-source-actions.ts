import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatSourceQuestion, formatSourceText } from '@/i18n/source-labels';

import type { AnswerAction } from '../chat/answer-action';
import { playLightHaptic } from '../haptics';
import { useRuntime } from '../use-runtime';
import { closeSourceSheet, type SourceSelection } from './use-source-sheet';

interface SourceActions {
  copyAction: AnswerAction;
  /** Adds a question to the draft. It is not sent, because sending costs credits. */
  askAboutSource: () => void;
}

export function useSourceActions({ source, language }: SourceSelection): SourceActions {
  const { chat } = useRuntime();
  const { t } = useTranslation();
  return {
    copyAction: {
      id: 'copy',
      icon: 'content-copy',
      label: t('common.copy'),
      successMessage: t('common.copied'),
      async perform() {
        playLightHaptic();
        await setStringAsync(formatSourceText(source, language));
      },
    },
    askAboutSource() {
      const { draft } = chat.store.getState();
      chat.setDraft([draft, formatSourceQuestion(source, language)].filter(Boolean).join('\n'));
      closeSourceSheet();
      router.dismissTo('/');
    },
  };
}
