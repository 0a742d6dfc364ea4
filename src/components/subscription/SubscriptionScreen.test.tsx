import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Entitlement } from '@contracts/entitlement';

import { SubscriptionScreen } from './SubscriptionScreen';
import { buildAccount, buildEntitlement } from '../../../tests/support/builders';
import { buildSubscribedEntitlement } from '../../../tests/unit/mocks/billing';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function renderSubscription(entitlement: Entitlement = buildEntitlement(), options = {}) {
  const account = buildAccount({ entitlement });
  const handlers = { '/billing/refresh': () => account, '/billing/usage': () => ({ days: [] }) };
  const context = await renderScreen(<SubscriptionScreen />, { account, handlers, ...options });
  await advanceTime();
  return context;
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

it.each([
  ['expired', /Your trial has ended/, buildEntitlement({ periodEnd: new Date(0).toISOString() })],
  ['files', /Attach documents with Plus/, buildEntitlement()],
  ['projects', /into projects with Pro/, buildEntitlement()],
  ['credits', /They reset on January 15, 2099/, buildSubscribedEntitlement({ plan: 'tier3' })],
])('explains the reason %s with %s', async (reason, expected, entitlement) => {
  await renderSubscription(entitlement, { url: `/?reason=${reason}` });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [/Renews with new credits on January 15/, buildSubscribedEntitlement()],
  [/Changes to Essential on January 15/, buildSubscribedEntitlement({}, { nextTier: 'tier1' })],
  [/on hold/, buildSubscribedEntitlement({ status: 'expired' }, { status: 'on_hold' })],
])('describes the subscription with %s', async (expected, entitlement) => {
  await renderSubscription(entitlement);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('offers the upgrade to Pro when a Plus subscriber opens it for projects', async () => {
  await renderSubscription(buildSubscribedEntitlement(), { url: '/?reason=projects' });

  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeEnabled();
});

it('says before a downgrade how long the current plan continues', async () => {
  await renderSubscription(buildSubscribedEntitlement());

  await pressControl('radio', /Essential/);

  expect(screen.getByText(/continues until January 15, 2099/)).toBeOnTheScreen();
});

it('offers no purchase to a subscriber of the other store', async () => {
  await renderSubscription(buildSubscribedEntitlement({}, { store: 'play_store' }), {
    url: '/?reason=projects',
  });

  expect(screen.getByText(/You subscribe through Google Play/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});

it('disables buying while offline', async () => {
  await renderSubscription(buildEntitlement(), { isOnline: false });

  expect(screen.getByRole('button', { name: 'Subscribe to Plus' })).toBeDisabled();
});

it('says when there is nothing to restore', async () => {
  await renderSubscription();

  await pressControl('button', 'Restore purchases');

  expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
});

it('confirms a pending purchase once it is granted', async () => {
  const { services, runtime } = await renderSubscription();
  services.billing.purchase.mockResolvedValue({ status: 'pending', purchase: null });
  await pressControl('button', 'Subscribe to Plus');

  act(() => runtime.session.updateAccount({ entitlement: buildSubscribedEntitlement() }));

  expect(screen.getByText('Plus is now active')).toBeOnTheScreen();
});
