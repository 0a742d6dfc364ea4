import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@contracts/errors';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';
import { SettingsScreen } from './SettingsScreen';
import { buildAccount, buildConsent } from '../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('Settings', () => {
  it('stores the theme', async () => {
    const { runtime } = await renderScreen(<SettingsScreen />);

    await pressControl('radio', 'Dark');

    expect(runtime.settings.store.getState().theme).toBe('dark');
  });

  it('scales the labels but not the verse with the text size', async () => {
    await renderScreen(<SettingsScreen />);

    await pressControl('radio', 'XL');

    expect(screen.getByText('Consents')).toHaveStyle({ fontSize: 16 * 1.3 });
    expect(screen.getByTestId('scripture-text')).toHaveStyle({ fontSize: 24 });
  });

  it('resizes the verse while the slider moves', async () => {
    await renderScreen(<SettingsScreen />);

    fireEvent(screen.getByLabelText('Arabic font size'), 'valueChange', 150);
    await advanceTime();

    expect(screen.getByTestId('scripture-text')).toHaveStyle({ fontSize: 36 });
  });

  it('changes direction only after the draft is stored', async () => {
    const { runtime, services } = await renderScreen(<SettingsScreen />);
    runtime.history.flushWrites = () => new Promise((resolve) => setTimeout(resolve, 1_000));
    await pressControl('button', /^Language/);

    await pressControl('radio', 'العربية');
    expect(services.applyDirection).not.toHaveBeenCalledWith('rtl');
    await advanceTime(1_000);

    expect(services.applyDirection).toHaveBeenLastCalledWith('rtl');
  });

  it('hides the rows that need full access when it is limited', async () => {
    const consents = [buildConsent('terms', { withdrawnAt: new Date().toISOString() })];

    await renderScreen(<SettingsScreen />, { account: buildAccount({ consents }) });

    expect(screen.getByText('Export my data')).toBeOnTheScreen();
    expect(screen.queryByText('Subscription')).toBeNull();
  });

  it('signs out after a confirmation', async () => {
    const { runtime } = await renderScreen(<SettingsScreen />);
    await pressControl('button', /^Sign out/);

    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceTime();

    expect(runtime.session.store.getState().session).toBeNull();
  });
});

describe('deletion', () => {
  async function submitDeletion(word: string, options = {}) {
    const handlers = { '/account/delete': () => ({}) };
    const { runtime } = await renderScreen(<DeleteAccountScreen />, { handlers, ...options });
    await pressControl('button', 'Delete my account');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), word);
    await pressControl('button', 'Delete');
    return runtime.session.store.getState();
  }

  it('signs out after the word is typed', async () => {
    expect((await submitDeletion('delete ')).session).toBeNull();
  });

  it('keeps the account after another word', async () => {
    expect((await submitDeletion('keep')).session).not.toBeNull();
  });

  it('shows why it failed', async () => {
    await submitDeletion('DELETE', {
      handlers: { '/account/delete': () => Promise.reject(new AppError('internal')) },
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/^An unexpected error/);
  });
});

describe('export', () => {
  const JOB = {
    id: '00000000-0000-4000-8000-000000000000',
    status: 'ready',
    progress: 0.4,
    partCount: 5,
    sizeBytes: 5,
    createdAt: new Date().toISOString(),
    expiresAt: new Date().toISOString(),
  };

  async function renderExport(status: string, getPart?) {
    const handlers = { '/export/get': () => ({ ...JOB, status }), '/export/part': getPart };
    const context = await renderScreen(<ExportScreen />, { handlers });
    await advanceTime();
    return context;
  }

  it('shows the progress of a running job', async () => {
    await renderExport('running');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('offers a retry once the job has failed', async () => {
    const { backend } = await renderExport('running');

    backend.setHandler('/export/get', () => ({ ...JOB, status: 'failed' }));
    await advanceTime(2_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("shares the parts and the device's settings as one JSON file", async () => {
    const { services } = await renderExport('ready', ({ partIndex }) => ({
      text: '[1,2]'[partIndex],
    }));

    await pressControl('button', 'Save or share');

    expect(JSON.parse(services.fileSharing.sharedFiles[0].text)).toMatchObject({
      deviceSettings: { theme: 'system' },
      account: [1, 2],
    });
  });

  it('shares nothing when a part is missing', async () => {
    const { services } = await renderExport('ready', () =>
      Promise.reject(new AppError('export_expired')),
    );

    await pressControl('button', 'Save or share');

    expect(screen.getByText(/^This export is no longer available/)).toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });
});
