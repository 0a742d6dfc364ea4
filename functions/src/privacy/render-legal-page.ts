import { LOCALES } from '@/i18n/locales/index';
import { getLanguageDirection, UI_LANGUAGES, type UiLanguage } from '@contracts/languages';
import type { LegalDetails } from '@contracts/legal';

import { getLegalText, type LegalPage, type LegalText } from './legal-texts';

/** Links use these paths as relative URLs, because the function's base path differs between deployments. */
export const LEGAL_PAGES: { page: LegalPage; path: string }[] = [
  { page: 'privacy', path: 'privacy' },
  { page: 'terms', path: 'terms' },
  { page: 'deletion', path: 'delete-account' },
];

// The same function serves these fonts for the moderator console.
const STYLESHEET = `
@font-face { font-family: Vazirmatn; src: url(console/Vazirmatn_400Regular.ttf); unicode-range: U+0600-06FF, U+200C; }
@font-face { font-family: NotoSansBengali; src: url(console/NotoSansBengali_400Regular.ttf); unicode-range: U+0964-09FF, U+200C-200D; }
:root { color-scheme: light dark; --background: #FBFAF6; --text: #17201D; --link: #0B6B53; --rule: #E3E1D8; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0E1412; --text: #E8EEEB; --link: #6FD3B2; --rule: #2B3632; }
}
body { max-width: 45rem; margin: auto; padding: 1rem 1.25rem; font: 1rem/1.7 Vazirmatn, NotoSansBengali, system-ui, sans-serif;
  background: var(--background); color: var(--text); overflow-wrap: break-word; }
body:lang(ur) { line-height: 2.2; }
header, nav, footer { display: flex; flex-wrap: wrap; align-items: center; column-gap: 1.25rem; }
main { margin: 0.75rem 0; padding-bottom: 1rem; border-block: 1px solid var(--rule); }
strong { flex-grow: 1; font-size: 1.375rem; color: var(--link); }
strong, h1 { font-family: Vazirmatn, NotoSansBengali, Georgia, serif; }
h2 { margin: 1.75rem 0 0; font-size: 1.125rem; }
p { margin-top: 0.25rem; white-space: pre-line; }
a { padding: 0.6rem 0; color: var(--link); }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderSection({ title, text }: LegalText['sections'][number]): string {
  return `<h2>${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p>`;
}

function renderLanguageLink(language: UiLanguage): string {
  const name = new Intl.DisplayNames(language, { type: 'language' }).of(language);
  return `<a lang="${language}" href="?lang=${language}">${name}</a>`;
}

export function renderLegalPage(
  page: LegalPage,
  language: UiLanguage,
  details: LegalDetails,
): string {
  const { common, legal } = LOCALES[language];
  const { title, sections } = getLegalText(page, language, details);
  const pageLinks = LEGAL_PAGES.filter((link) => link.page !== page).map(
    (link) => `<a href="${link.path}?lang=${language}">${escapeHtml(legal[link.page].title)}</a>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(`${title} · ${common.appName}`)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><strong>${escapeHtml(common.appName)}</strong><nav>${pageLinks.join('')}</nav></header>
    <main><h1>${escapeHtml(title)}</h1>${sections.map(renderSection).join('')}</main>
    <footer>${UI_LANGUAGES.map(renderLanguageLink).join('')}</footer>
  </body>
</html>`;
}
