import { LOCALES } from '@/i18n/locales/index';
import { UI_LANGUAGES } from '@contracts/languages';

export const STARTER_QUESTIONS = UI_LANGUAGES.flatMap((language) =>
  Object.entries(LOCALES[language].starters).map(([starter, { question }]) => ({
    language,
    starter,
    question,
  })),
);
