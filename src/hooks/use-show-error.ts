import { useTranslation } from 'react-i18next';

import { reportUnexpectedError } from '@/services/crash-reports/crash-reporter';
import { getErrorCode } from '@contracts/errors';

import { useRuntime } from './use-runtime';
import { showToast } from './use-toast';

/** Returns a function that shows an error's translated message in a toast. */
export function useShowError(): (error: unknown) => void {
  const { crashReporter } = useRuntime().services;
  const { t } = useTranslation();
  return (error) => {
    reportUnexpectedError(crashReporter, error);
    showToast(t(`errors.${getErrorCode(error)}`));
  };
}
