import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { formatSharedAnswer } from '@/services/chat/format-shared-answer';
import type { Message } from '@contracts/messages';

import { playLightHaptic } from '../haptics';
import { useRuntime } from '../use-runtime';
import type { AnswerAction } from './answer-action';

export function useAnswerSharing(answer: Message): AnswerAction[] {
  const { shareText } = useRuntime().services;
  const { t } = useTranslation();
  return [
    {
      id: 'copy',
      icon: 'content-copy',
      label: t('common.copy'),
      successMessage: t('common.copied'),
      perform: async () => {
        playLightHaptic();
        await setStringAsync(formatSharedAnswer(answer));
      },
    },
    {
      id: 'share',
      icon: 'share-variant-outline',
      label: t('common.share'),
      perform: () => shareText(formatSharedAnswer(answer)),
    },
  ];
}
