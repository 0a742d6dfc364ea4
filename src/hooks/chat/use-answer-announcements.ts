import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { finalStatusSchema } from '@contracts/messages';

import { useRuntime } from '../use-runtime';

/** Announces the start and the end of each answer. A live region would announce every chunk. */
export function useAnswerAnnouncements(): void {
  const { store } = useRuntime().chat;
  const { t } = useTranslation();

  useEffect(
    () =>
      store.subscribe(({ liveAnswer, messages }, { liveAnswer: previousLiveAnswer }) => {
        if (liveAnswer && !previousLiveAnswer)
          AccessibilityInfo.announceForAccessibility(t('chat.asking'));
        if (liveAnswer || !previousLiveAnswer) return;
        const answer = messages.find(({ id }) => id === previousLiveAnswer.id);
        const status = finalStatusSchema.safeParse(answer?.status).data;
        if (status) AccessibilityInfo.announceForAccessibility(t(`chat.status.${status}`));
      }),
    [store, t],
  );
}
