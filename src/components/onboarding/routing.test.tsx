import { router, Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/providers/AppProviders';
import { RootNavigator } from '@/components/providers/RootNavigator';
import { ROUTE_ACCESS } from '@/components/providers/route-access';
import { ConsentsScreen } from '@/components/settings/ConsentsScreen';

import { ConsentScreen } from './ConsentScreen';
import { buildAccount, buildConsent } from '../../../tests/support/builders';
import { advanceTime } from '../../../tests/unit/render-screen';
import { createTestRuntime } from '../../../tests/unit/test-runtime';

const NEW_ACCOUNT = buildAccount({ consents: [] });
const LIMITED_CONSENTS = [buildConsent('terms', { withdrawnAt: new Date().toISOString() })];

/** Launches the real navigator at `initialUrl`. Routes other than `screens` only record their name. */
async function launchApp(initialUrl: string, options = {}, screens = {}) {
  const context = await createTestRuntime(options);
  const renderedRoutes = new Set();
  const routes = Object.keys(ROUTE_ACCESS).map((name) => [
    name === '(chat)' ? '(chat)/index' : name,
    () => void renderedRoutes.add(name),
  ]);
  const { getPathname } = renderRouter(
    { _layout: RootNavigator, '(chat)/_layout': Slot, ...Object.fromEntries(routes), ...screens },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders runtime={context.runtime}>{children}</AppProviders>,
    },
  );
  await advanceTime();
  return { ...context, getPathname, renderedRoutes };
}

async function pressLastButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

describe.each([
  ['signed out', { isSignedIn: false }, 'welcome'],
  ['without consents', { account: NEW_ACCOUNT }, 'consent'],
  [
    'with withdrawn terms',
    { account: buildAccount({ consents: LIMITED_CONSENTS }) },
    'settings/index',
  ],
])('%s', (_description, options, expectedRoute) => {
  it.each(['/', '/car-mode', '/projects/1'])(
    `renders only ${expectedRoute} when launched at %s`,
    async (url) => {
      const { renderedRoutes } = await launchApp(url, options);

      expect([...renderedRoutes]).toEqual([expectedRoute]);
    },
  );

  it('ignores a link that arrives while the app runs', async () => {
    const { renderedRoutes } = await launchApp('/', options);

    act(() => router.navigate('/subscription'));

    expect([...renderedRoutes]).toEqual([expectedRoute]);
  });
});

it.each(['/', '/welcome', '/consent'])(
  'renders only the chat for a ready account at %s',
  async (url) => {
    const { renderedRoutes } = await launchApp(url);

    expect([...renderedRoutes]).toEqual(['(chat)']);
  },
);

it('opens Settings after the consents are declined', async () => {
  const { getPathname } = await launchApp(
    '/',
    { account: NEW_ACCOUNT },
    { consent: ConsentScreen },
  );

  await pressLastButton('Not now');

  expect(getPathname()).toBe('/settings');
});

it('opens Settings after the privacy consent is withdrawn', async () => {
  const { getPathname, backend, account } = await launchApp(
    '/settings/consents',
    {},
    { 'settings/consents': ConsentsScreen },
  );
  backend.setHandler('/consents/withdraw', () => ({ ...account, consents: LIMITED_CONSENTS }));

  await pressLastButton('Withdraw');
  await pressLastButton('Withdraw');

  expect(getPathname()).toBe('/settings');
});

it('returns to Welcome when Firebase ends the session', async () => {
  const { getPathname, services } = await launchApp('/settings/export');

  act(() => services.auth.subscribeToSignOut.mock.lastCall[0]());
  await advanceTime();

  expect(getPathname()).toBe('/welcome');
});
