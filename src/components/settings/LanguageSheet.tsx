import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet, type SheetProps } from '@/components/common/Sheet';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { useChangeLanguage } from '@/hooks/settings/use-change-language';
import { useUiLanguage } from '@/hooks/use-settings';
import { UI_LANGUAGES } from '@contracts/languages';

export function LanguageSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const uiLanguage = useUiLanguage();
  const changeLanguage = useChangeLanguage();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.language')}>
      <Section radioGroupLabel={t('settings.language')}>
        {UI_LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            language={language}
            isSelected={language === uiLanguage}
            onPress={() => {
              onClose();
              void changeLanguage(language);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
