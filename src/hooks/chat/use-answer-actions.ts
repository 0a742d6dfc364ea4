import type { Message } from '@contracts/messages';

import { useSaveAction } from '../history/use-save-action';
import { useReportAction } from '../moderation/use-report-action';
import { useShowError } from '../use-show-error';
import type { AnswerAction } from './answer-action';
import { useAnswerSharing } from './use-answer-sharing';
import { useReadAloudAction } from '../voice/use-read-aloud-action';

export function useAnswerActions(answer: Message): AnswerAction[] {
  const actions = [
    ...useAnswerSharing(answer),
    useReadAloudAction(answer),
    useSaveAction(answer),
    useReportAction(answer),
  ];
  return actions.filter((action) => action !== null);
}

/** Returns a function that performs an action, then confirms its success or shows its error. */
export function usePerformAction(
  onSuccess: (successMessage: string) => void,
): (action: AnswerAction) => void {
  const showError = useShowError();
  return ({ perform, successMessage }) => {
    Promise.resolve(perform()).then(() => successMessage && onSuccess(successMessage), showError);
  };
}
