import { getLanguageDirection, type UiLanguage } from '@contracts/languages';

import { useRuntime } from '../use-runtime';
import { useUpdateSettings } from '../use-settings';
import { useShowError } from '../use-show-error';

export function useChangeLanguage(): (uiLanguage: UiLanguage) => Promise<void> {
  const { history, services, session } = useRuntime();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();
  return async (uiLanguage) => {
    await updateSettings({ uiLanguage });
    session.synchronizeLanguage();
    // A change of direction reloads the app, so the draft and the open chat are stored first.
    await history.flushWrites();
    await services.applyDirection(getLanguageDirection(uiLanguage)).catch(showError);
  };
}
