import { randomUUID } from 'node:crypto';

import type { Account } from '@contracts/account';
import {
  type Consent,
  CONSENT_TYPES,
  CONSENT_VERSIONS,
  type ConsentType,
} from '@contracts/consents';
import { type Conversation, createConversation } from '@contracts/conversations';
import { DAY_MS, getTimestampAfter } from '@contracts/durations';
import type { Entitlement } from '@contracts/entitlement';
import { createExchange, type Message } from '@contracts/messages';
import { PLANS } from '@contracts/plans';
import type { QuranSource } from '@contracts/sources';

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  const now = new Date();
  return {
    plan: 'trial',
    status: 'active',
    periodStart: now.toISOString(),
    periodEnd: getTimestampAfter(now, 7 * DAY_MS),
    creditsAllowance: PLANS[overrides.plan ?? 'trial'].credits,
    creditsUsed: 0,
    cancelAtPeriodEnd: false,
    ...overrides,
  };
}

export function buildConsent(type: ConsentType, overrides: Partial<Consent> = {}): Consent {
  return {
    id: randomUUID(),
    type,
    version: CONSENT_VERSIONS[type],
    grantedAt: new Date().toISOString(),
    withdrawnAt: null,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    user: {
      id: randomUUID(),
      authSubject: 'subject',
      provider: 'google',
      ageConfirmed: true,
      uiLanguage: 'en',
      createdAt: new Date().toISOString(),
      deletedAt: null,
    },
    consents: CONSENT_TYPES.map((type) => buildConsent(type)),
    entitlement: buildEntitlement(),
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return { ...createConversation(buildQuestion(), null), ...overrides };
}

export function buildQuestion(overrides: Partial<Message> = {}): Message {
  const fields = {
    conversationId: randomUUID(),
    requestId: randomUUID(),
    questionId: randomUUID(),
    answerId: randomUUID(),
    text: 'What is sabr?',
    language: 'en',
    attachments: [],
  };
  return { ...createExchange(fields, new Date()).question, ...overrides };
}

export function buildAnswer(overrides: Partial<Message> = {}): Message {
  return buildQuestion({
    role: 'assistant',
    questionId: randomUUID(),
    text: 'Sabr is steadfastness.',
    creditsCharged: 12,
    ...overrides,
  });
}

export function buildQuranSource(overrides: Partial<QuranSource> = {}): QuranSource {
  return {
    kind: 'quran',
    id: 'quran:112:1',
    surahNumber: 112,
    surahName: 'Al-Ikhlas',
    verses: [{ number: 1, arabic: 'قُلْ هُوَ ٱللَّهُ أَحَدٌ' }],
    translation: { text: 'Say: He is Allah, the One.', language: 'en' },
    attribution: 'Test translation',
    ...overrides,
  };
}
