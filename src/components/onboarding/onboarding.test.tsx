import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@contracts/errors';

import { AiConsentCard } from './AiConsentCard';
import { ConsentScreen } from './ConsentScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { DEVELOPMENT_OPERATOR } from '../../../dev/functions/identity-config';
import { buildAccount, buildConsent } from '../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('Welcome', () => {
  async function signIn(requestCredential) {
    const services = { identity: { requestCredential } };
    await renderScreen(<WelcomeScreen />, { isSignedIn: false, services });
    await pressControl('checkbox', 'I am 16 or older');
    await pressControl('button', 'Continue with Apple');
  }

  it('asks for the age confirmation before it opens a provider', async () => {
    const { services } = await renderScreen(<WelcomeScreen />, { isSignedIn: false });

    await pressControl('button', 'Continue with Apple');

    expect(screen.getByText('Confirm your age to continue.')).toBeOnTheScreen();
    expect(services.identity.requestCredential).not.toHaveBeenCalled();
  });

  it('shows no message after a cancellation', async () => {
    await signIn(async () => null);

    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  it('shows a toast after a provider error', async () => {
    await signIn(() => Promise.reject(new AppError('sign_in_failed')));

    expect(screen.getByText(/^Sign-in did not work/)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  async function renderConsent(element, consents = []) {
    const grantConsents = jest.fn(() => buildAccount());
    await renderScreen(element, {
      account: buildAccount({ consents }),
      handlers: { '/legal/details': () => DEVELOPMENT_OPERATOR, '/consents/grant': grantConsents },
    });
    await advanceTime();
    return grantConsents;
  }

  async function acceptStatements(statementCount: number) {
    for (let index = 0; index < statementCount; index += 1) {
      fireEvent.press(screen.getAllByRole('checkbox')[index]);
      await advanceTime();
    }
    await pressControl('button', 'Agree and continue');
  }

  it('starts with every box unticked', async () => {
    await renderConsent(<ConsentScreen />);

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
  });

  it('names the configured AI providers', async () => {
    await renderConsent(<ConsentScreen />);

    expect(screen.getByRole('checkbox', { name: /Development Model/ })).toBeOnTheScreen();
  });

  it('grants nothing until the disclaimer is acknowledged', async () => {
    const grantConsents = await renderConsent(<ConsentScreen />);

    await acceptStatements(3);

    expect(screen.getByText('Tick every box to continue.')).toBeOnTheScreen();
    expect(grantConsents).not.toHaveBeenCalled();
  });

  it('renews outdated terms without restoring a withdrawn AI consent', async () => {
    const grantConsents = await renderConsent(<ConsentScreen />, [
      buildConsent('ai_processing', { withdrawnAt: new Date().toISOString() }),
      buildConsent('terms', { version: '0.9' }),
      buildConsent('privacy'),
    ]);

    await acceptStatements(2);

    expect(grantConsents).toHaveBeenCalledWith({ versions: { terms: expect.any(String) } });
  });

  it('grants a withdrawn AI consent again from the chat', async () => {
    const grantConsents = await renderConsent(<AiConsentCard />);

    await pressControl('button', 'Give consent');
    await pressControl('button', 'I agree');

    expect(grantConsents).toHaveBeenCalledWith({ versions: { ai_processing: expect.any(String) } });
  });
});
