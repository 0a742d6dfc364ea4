import { shallow } from 'zustand/shallow';

import type { CoreRuntime } from '../core-runtime';
import { DICTATION_LOCALES, getDictationLanguage } from './dictation-language';
import type { CompanionSettings } from './voice-services';

function getCompanionSettings({
  session,
  settings,
  services,
}: CoreRuntime): CompanionSettings | null {
  const uid = session.getSession()?.uid;
  if (!uid) return null;
  const { voiceId, school } = settings.store.getState();
  return {
    uid,
    functionsBaseUrl: services.functionsBaseUrl,
    uiLanguage: settings.getUiLanguage(),
    dictationLocale: DICTATION_LOCALES[getDictationLanguage(settings)],
    voiceId,
    school,
  };
}

/** Keeps the watch and CarPlay on the phone's account and settings. */
export function startCompanionSync(core: CoreRuntime): void {
  const { session, settings, services } = core;
  let sentSettings: CompanionSettings | null | undefined;

  function sendSettings(): void {
    const currentSettings = getCompanionSettings(core);
    if (shallow(currentSettings, sentSettings)) return;
    sentSettings = currentSettings;
    services.voice.companion.setSession(currentSettings).catch(services.crashReporter.reportError);
  }

  // Unlike `subscribeToUid`, this also fires at a launch without a session. The Keychain outlives an uninstall.
  session.store.subscribe(sendSettings);
  settings.store.subscribe(() => {
    // Settings may load before the session does, which is not a sign-out.
    if (sentSettings) sendSettings();
  });
}
