import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

const CATEGORIES = [
  { id: 'account', icon: 'account-outline' },
  { id: 'chats', icon: 'forum-outline' },
  { id: 'billing', icon: 'star-four-points-outline' },
  { id: 'reports', icon: 'flag-outline' },
] as const;

export function ExportContents(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('export.contentsTitle')}>
      {CATEGORIES.map(({ id, icon }) => (
        <ListRow key={id} icon={icon} title={t(`export.contents.${id}`)} />
      ))}
    </Section>
  );
}
