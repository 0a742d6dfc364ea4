import { LOCALES } from '@/i18n/locales/index';
import type { UiLanguage } from '@contracts/languages';
import type { LegalDetails, LegalDocument } from '@contracts/legal';

export type LegalPage = LegalDocument | 'deletion';

export interface LegalText {
  title: string;
  sections: { title: string; text: string }[];
}

function getSectionTemplates(page: LegalPage, language: UiLanguage): LegalText['sections'] {
  const { deletion, legal, settings } = LOCALES[language];
  const sections = Object.values(legal[page].sections);
  if (page !== 'deletion') return sections;
  const storeHint = { title: settings.subscription, text: deletion.storeHint };
  return [...sections, storeHint, legal.privacy.sections.retention];
}

/** Returns a text of the app's locale files with the operator's details filled in. */
export function getLegalText(
  page: LegalPage,
  language: UiLanguage,
  details: LegalDetails,
): LegalText {
  return {
    title: LOCALES[language].legal[page].title,
    sections: getSectionTemplates(page, language).map((section) => ({
      title: section.title,
      text: section.text.replace(/{{(\w+)}}/g, (_match, name: keyof LegalDetails) => details[name]),
    })),
  };
}
