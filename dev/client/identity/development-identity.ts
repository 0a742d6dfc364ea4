import { create } from 'zustand';

import { createBrowserIdentity, type SignInPrompt } from '@/services/auth/browser-identity';
import type { IdentityProvider } from '@contracts/account';

import { FAKE_SERVICES_URL } from '../development-host';

export interface SignInChoice {
  outcome: 'approve' | 'cancel' | 'fail';
  subject: string;
}

interface PendingPrompt {
  provider: IdentityProvider;
  submitChoice: (choice: SignInChoice) => void;
}

export const usePendingPrompt = create<{ prompt: PendingPrompt | null }>(() => ({ prompt: null }));

/** Neither a browser nor Expo Go can receive the app's redirect, so a dialog replaces the provider's page. */
const promptInDialog: SignInPrompt = async (request, authorizationUrl, provider) => {
  const choice = await new Promise<SignInChoice>((submitChoice) =>
    usePendingPrompt.setState({ prompt: { provider, submitChoice } }),
  );
  usePendingPrompt.setState({ prompt: null });
  const response = await fetch(`${FAKE_SERVICES_URL}/identity/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ ...choice, authorizationUrl }).toString(),
  });
  return request.parseReturnUrl(await response.text());
};

/** The production sign-in, against the fake identity providers. */
export const developmentIdentity = createBrowserIdentity(promptInDialog);
