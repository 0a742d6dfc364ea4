import Event from '@bugsnag/core/event';
import jsonPayload from '@bugsnag/core/lib/json-payload';
import Bugsnag from '@bugsnag/expo';

import { startBugsnag } from './bugsnag';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

function getConfig() {
  startBugsnag('api-key');
  return Bugsnag.start.mock.lastCall[0];
}

/** Returns the payload that Bugsnag would send for `thrownValue`, without starting a client. */
function serializeReport(thrownValue) {
  const { onError, redactedKeys } = getConfig();
  const event = Event.create(thrownValue, true, undefined, 'global handler');
  event.device = { id: 'installation-id' };
  event.setUser('installation-id');
  onError(event);
  return jsonPayload.event({ events: [event] }, redactedKeys);
}

it('collects no breadcrumbs or sessions', () => {
  expect(getConfig()).toMatchObject({ enabledBreadcrumbTypes: [], autoTrackSessions: false });
});

it.each([
  ['a message', new Error('What is sabr?')],
  ['a line that resembles a stack frame', new Error('Look\nat sabr in 2:153')],
  ['a cause', new Error('Failed', { cause: new Error('What is sabr?') })],
  ['a thrown string', 'What is sabr?'],
  ['a thrown object', { text: 'What is sabr?' }],
])('sends no user text from %s', (_description, thrownValue) => {
  expect(serializeReport(thrownValue)).not.toContain('sabr');
});

it('sends no installation ID', () => {
  expect(serializeReport(new Error())).not.toContain('installation-id');
});

it("sends the error's class and stack", () => {
  const [exception] = JSON.parse(serializeReport(new RangeError('Failed'))).events[0].exceptions;

  expect(exception.errorClass).toBe('RangeError');
  expect(exception.stacktrace[0].file).toContain('bugsnag.test.ts');
});
