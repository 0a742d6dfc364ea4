import { launchTestRuntime } from '../../../tests/unit/test-runtime';

jest.useFakeTimers();

it('restores the session after a restart without a connection', async () => {
  const { runtime, account } = await launchTestRuntime({ isSignedIn: false });
  await runtime.session.signIn('google');

  const restarted = await launchTestRuntime({ isSignedIn: false, isOnline: false });

  expect(restarted.runtime.session.getSession().account).toEqual(account);
});

it('ends the Firebase session when the account cannot be created', async () => {
  const handlers = { '/account/create': () => Promise.reject(new TypeError()) };
  const { runtime, services } = await launchTestRuntime({ isSignedIn: false, handlers });

  await expect(runtime.session.signIn('google')).rejects.toThrow();

  expect(services.auth.signOut).toHaveBeenCalled();
});

it('signs out although a sign-out task never finishes', async () => {
  const { runtime } = await launchTestRuntime();
  runtime.session.addSignOutTask(() => new Promise(() => {}));

  await Promise.all([runtime.session.signOut(), jest.advanceTimersByTimeAsync(3_000)]);

  expect(runtime.session.getSession()).toBeNull();
});

it('keeps a withdrawal that overtook a refresh', async () => {
  const { runtime, backend, account } = await launchTestRuntime();
  backend.setHandler('/consents/withdraw', () => ({ ...account, consents: [] }));
  backend.setHandler('/account/get', async () => {
    await runtime.session.withdrawConsent('terms');
    return account;
  });

  await runtime.session.refreshAccount();

  expect(runtime.session.getSession().account.consents).toEqual([]);
});

it('saves a language that was chosen offline at the next refresh', async () => {
  const { runtime, services } = await launchTestRuntime({ settings: { uiLanguage: 'tr' } });

  await runtime.session.refreshAccount();

  expect(services.saveUiLanguage).toHaveBeenLastCalledWith('uid', 'tr');
});
