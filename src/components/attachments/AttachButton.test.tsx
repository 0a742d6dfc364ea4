import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Composer } from '@/components/chat/composer/Composer';
import { DOCUMENT_MIME_TYPES } from '@contracts/attachment-formats';
import type { Plan } from '@contracts/plans';

import { buildAccount, buildEntitlement } from '../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

const SHEET_ANIMATION_MS = 500;

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SHEET_ANIMATION_MS);
}

async function startAttaching(plan: Plan) {
  const context = await renderScreen(<Composer hasMessages={false} mayAsk />, {
    account: buildAccount({ entitlement: buildEntitlement({ plan }) }),
  });
  await pressButton('Attach a file');
  return { ...context, filePicker: jest.mocked(context.services.filePicker) };
}

async function denyCamera() {
  const { filePicker } = await startAttaching('tier3');
  filePicker.requestCameraPermission.mockResolvedValue(false);
  await pressButton(/Camera/);
}

it('leads from the upgrade prompt to the plans', async () => {
  const { getUrl } = await startAttaching('trial');

  await pressButton('See plans');

  expect(getUrl()).toBe('/subscription?reason=files');
});

it('offers no camera on Tier 2', async () => {
  await startAttaching('tier2');

  expect(screen.queryByRole('button', { name: /Camera/ })).toBeNull();
});

it('limits the picker to document types on Tier 2', async () => {
  const { filePicker } = await startAttaching('tier2');
  const { pdf, doc, docx, txt } = DOCUMENT_MIME_TYPES;

  await pressButton(/Document/);

  expect(filePicker.pickDocuments).toHaveBeenCalledWith([pdf, doc, docx, txt, 'text/markdown']);
});

it('shows the cost of a photo from the camera', async () => {
  const { filePicker } = await startAttaching('tier3');
  filePicker.takePhoto.mockResolvedValue([{ name: 'IMG.jpg', uri: 'file:///cache/IMG.jpg' }]);

  await pressButton(/Camera/);

  expect(screen.getByText('42 credits')).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  await denyCamera();

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

it('links a denied camera permission to the system settings', async () => {
  await denyCamera();

  await pressButton('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
