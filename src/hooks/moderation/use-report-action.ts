import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { createReportTarget, type ReportTarget } from '@/services/moderation/report-target';
import type { Message } from '@contracts/messages';

import type { AnswerAction } from '../chat/answer-action';
import { useRuntime } from '../use-runtime';

const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

export function useReportAction(answer: Message): AnswerAction {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  return {
    id: 'report',
    icon: 'flag-outline',
    label: t('reports.action'),
    perform: () =>
      useReportStore.setState({ target: createReportTarget(answer, chat.store.getState()) }),
  };
}

/** Returns the answer that was last chosen for a report. Unmounting, as at sign-out, clears it. */
export function useReportTarget(): ReportTarget | null {
  useEffect(() => () => useReportStore.setState({ target: null }), []);
  return useReportStore((state) => state.target);
}
