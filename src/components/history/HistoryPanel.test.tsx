import { act, fireEvent, screen } from '@testing-library/react-native';

import { ProjectsScreen } from '@/components/projects/ProjectsScreen';
import { AppError } from '@contracts/errors';

import { ConversationMenuHost } from './ConversationMenuHost';
import { HistoryPanel } from './HistoryPanel';
import { SavedAnswersScreen } from './SavedAnswersScreen';
import { buildChat, buildProject } from '../../../tests/support/history-builders';
import { writeChats } from '../../../tests/unit/history-runtime';
import { createMockRemoteHistory } from '../../../tests/unit/mocks/remote-history';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

// Metro resolves the source; in the CommonJS build, Babel does not recognize the gesture's worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const sabrChat = buildChat({ lastAnswer: { isSaved: true } });
const PANEL = (
  <ConversationMenuHost>
    <HistoryPanel query="" onChangeQuery={jest.fn()} />
  </ConversationMenuHost>
);

async function renderWithHistory(element = PANEL, remoteOverrides = {}) {
  const remote = { ...writeChats(createMockRemoteHistory(), [sabrChat]), ...remoteOverrides };
  const context = await renderScreen(element, { services: { remoteHistory: remote } });
  await advanceTime();
  return { ...context, remote };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function performRowAction(actionName: string) {
  fireEvent(screen.getByTestId('conversation'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

async function renameChat(title: string) {
  await performRowAction('rename');
  fireEvent.changeText(screen.getByLabelText('Name'), title);
  await pressButton('Save');
}

it('shows a skeleton during the first sync', async () => {
  await renderWithHistory(PANEL, { readChanges: () => new Promise(() => {}) });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says so above the cached chats when a later sync fails', async () => {
  const { remote, runtime } = await renderWithHistory();
  remote.readChanges = () => Promise.reject(new AppError('internal'));

  await act(runtime.history.synchronize);

  expect(screen.getByText('History could not be updated.')).toBeOnTheScreen();
});

it('renames a chat through its accessibility action', async () => {
  await renderWithHistory();

  await renameChat('  On   patience ');

  expect(screen.getByText('On patience')).toBeOnTheScreen();
});

it.each(['   ', 'a'.repeat(81)])('refuses the title "%s"', async (title) => {
  await renderWithHistory();

  await renameChat(title);

  expect(screen.getByText('Enter a name of up to 80 characters.')).toBeOnTheScreen();
});

it('keeps the typed title and names the cause when renaming offline', async () => {
  const { setIsOnline } = await renderWithHistory();
  act(() => setIsOnline(false));

  await renameChat('On patience');

  expect(screen.getByDisplayValue('On patience')).toBeOnTheScreen();
  expect(screen.getByText(/needs an internet connection/)).toBeOnTheScreen();
});

it('deletes a chat through its accessibility action', async () => {
  await renderWithHistory();

  await performRowAction('delete');

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});

it('restores a deleted chat with Undo', async () => {
  await renderWithHistory();
  await performRowAction('delete');

  await pressButton('Undo');

  expect(screen.getByText('What is sabr?')).toBeOnTheScreen();
});

describe('Saved answers', () => {
  it('opens the chat at the answer', async () => {
    const { runtime } = await renderWithHistory(<SavedAnswersScreen />);

    await pressButton(/What is sabr/);

    expect(runtime.chat.store.getState().focusedMessageId).toBe(sabrChat.answer.id);
  });

  it('drops an answer that is no longer saved', async () => {
    await renderWithHistory(<SavedAnswersScreen />);

    await pressButton('Remove from saved');

    expect(await screen.findByText('No saved answers yet')).toBeOnTheScreen();
  });
});

describe('Projects below Tier 3', () => {
  it('leads to the plans', async () => {
    const { getUrl } = await renderWithHistory(<ProjectsScreen />);

    await pressButton('See plans');

    expect(getUrl()).toBe('/subscription?reason=projects');
  });

  it('lists existing projects without offering a new one', async () => {
    const { remote, runtime } = await renderWithHistory(<ProjectsScreen />);
    remote.writeDocuments('projects', [buildProject({ name: 'Ramadan' })]);

    await act(runtime.history.synchronize);

    expect(screen.getByText('Ramadan')).toBeOnTheScreen();
    expect(screen.queryByText('New project')).toBeNull();
  });
});
