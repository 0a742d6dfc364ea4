import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { OfflineNotice } from './OfflineNotice';
import { Sheet } from './Sheet';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

const RENDER_ERROR = new Error('Render failed');

function ThrowingContent(): never {
  throw RENDER_ERROR;
}

function SheetOpener({ children = null }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Title" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1_000);
}

describe('a sheet whose content throws', () => {
  async function openThrowingSheet() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const rendered = await renderScreen(
      <SheetOpener>
        <ThrowingContent />
      </SheetOpener>,
    );
    await pressButton('Open');
    return rendered;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('offers a retry', async () => {
    await openThrowingSheet();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('reports the error', async () => {
    const { services } = await openThrowingSheet();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
  });
});

it('returns the screen reader to the control that opened a closed sheet', async () => {
  // Jest's mock of View lacks the element API.
  Object.assign(View.prototype, { isConnected: true });
  const { services } = await renderScreen(<SheetOpener />);
  await pressButton('Open');

  await pressButton('Close');
  // Without a layout, the closing animation does not run.
  fireEvent(screen.UNSAFE_getByType(BottomSheetModal.type), 'dismiss');

  const [control] = jest.mocked(services.moveScreenReaderFocus).mock.lastCall;
  expect(control.props.accessibilityLabel).toBe('Open');
});

it('announces the offline notice', async () => {
  await renderScreen(<OfflineNotice />, { isOnline: false });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('internet connection'),
  );
});

// Jest's window is 750 dp wide at a system font scale of 2.
it.each([
  ['M', 1],
  ['XL', 0],
])('at text size %s, shows %i icons in a row', async (textSize, expectedCount) => {
  await renderScreen(<ListRow icon="earth" title="Title" />, { settings: { textSize } });

  expect(screen.UNSAFE_queryAllByType(AppIcon)).toHaveLength(expectedCount);
});

it.each([
  ['2,000', 'Inter_400Regular'],
  ['2,000 کریڈٹس', 'NotoNastaliqUrdu_400Regular'],
])('sets the Urdu text %s in %s', async (text, fontFamily) => {
  await renderScreen(<AppText language="ur">{text}</AppText>);

  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});
