import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../use-toast';

/** A failure is not sent to the crash reporter, because its message names the number. */
export function useOpenHelpLink(): (scheme: 'tel:' | 'https://', target: string) => void {
  const { t } = useTranslation();
  return (scheme, target) => {
    Linking.openURL(`${scheme}${target}`).catch(() => showToast(t('help.openFailed', { target })));
  };
}
