import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

const NOTICES = [
  { id: 'provider', icon: 'earth' },
  { id: 'sensitiveData', icon: 'shield-lock-outline' },
  { id: 'disclaimer', icon: 'alert-circle-outline' },
] as const;

/** What a user must know before asking. `children` are further rows. */
export function UsageNotices({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      {NOTICES.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`consent.notices.${id}.title`)}
          description={t(`consent.notices.${id}.text`)}
        />
      ))}
      {children}
    </Section>
  );
}
