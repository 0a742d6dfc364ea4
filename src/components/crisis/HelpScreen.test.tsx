import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HelpScreen } from './HelpScreen';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function pressRow(title: string) {
  fireEvent.press(screen.getByText(title));
  await advanceTime();
}

async function renderForCountry(countryName: string) {
  await renderScreen(<HelpScreen />, { isSignedIn: false, isOnline: false });
  await pressRow('Country');
  await pressRow(countryName);
}

it('dials a helpline of the chosen country', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderForCountry('Germany');

  await pressRow('TelefonSeelsorge');

  expect(openUrl).toHaveBeenCalledWith('tel:08001110111');
});

it('names the number when the device cannot dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  await renderForCountry('Germany');

  await pressRow('Emergency services');

  expect(screen.getByText(/cannot open 112/)).toBeOnTheScreen();
});

it('points to the local emergency number in an unlisted country', async () => {
  await renderForCountry('Another country');

  expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
});
