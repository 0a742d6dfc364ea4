import { getAccessLevel } from './access-level';
import { buildAccount, buildConsent } from '../../../tests/support/builders';

const WITHDRAWN = { withdrawnAt: '2027-01-01T00:00:00.000Z' };
const OUTDATED = { version: '0.9' };

function buildSession(overrides, hasDeclinedConsent = false) {
  const consents = buildAccount().consents.map(({ type }) => buildConsent(type, overrides[type]));
  return { uid: 'uid', account: buildAccount({ consents }), hasDeclinedConsent };
}

it.each([
  ['every consent', {}, 'full'],
  ['a withdrawn AI consent', { ai_processing: WITHDRAWN }, 'full'],
  ['an outdated AI consent', { ai_processing: OUTDATED }, 'consentRequired'],
  ['outdated terms', { terms: OUTDATED }, 'consentRequired'],
  ['withdrawn terms', { terms: WITHDRAWN }, 'limited'],
  ['a withdrawn privacy consent', { privacy: WITHDRAWN }, 'limited'],
])('maps %s to its access level', (_description, overrides, expectedLevel) => {
  expect(getAccessLevel(buildSession(overrides))).toBe(expectedLevel);
});

it('is limited after new terms are declined', () => {
  expect(getAccessLevel(buildSession({ terms: OUTDATED }, true))).toBe('limited');
});

it('is full when a user who declined here has consented on another device', () => {
  expect(getAccessLevel(buildSession({}, true))).toBe('full');
});
