import { launchTestRuntime } from '../../../tests/unit/test-runtime';

async function launchCompanionSync(options = {}) {
  const { runtime, services } = await launchTestRuntime(options);
  return { runtime, setSession: services.voice.companion.setSession };
}

it('hands over the restored session without a sign-out before it', async () => {
  const { setSession } = await launchCompanionSync();

  expect(setSession).toHaveBeenNthCalledWith(1, expect.objectContaining({ uid: 'uid' }));
});

it('hands over changed settings', async () => {
  const { runtime, setSession } = await launchCompanionSync();

  await runtime.settings.updateSettings({ school: 'maliki', dictationLanguage: 'tr' });

  expect(setSession).toHaveBeenLastCalledWith(
    expect.objectContaining({ school: 'maliki', dictationLocale: 'tr-TR' }),
  );
});

it('ignores a change that native code does not use', async () => {
  const { runtime, setSession } = await launchCompanionSync();
  setSession.mockClear();

  await runtime.settings.updateSettings({ theme: 'dark' });

  expect(setSession).not.toHaveBeenCalled();
});

it('clears the session at sign-out', async () => {
  const { runtime, setSession } = await launchCompanionSync();

  await runtime.session.signOut();

  expect(setSession).toHaveBeenLastCalledWith(null);
});

it('clears credentials left by an earlier installation', async () => {
  const { setSession } = await launchCompanionSync({ isSignedIn: false });

  expect(setSession.mock.calls).toEqual([[null]]);
});
