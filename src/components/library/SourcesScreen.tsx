import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ErrorState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { useEditions } from '@/hooks/sources/use-library';

import { EditionSections } from './EditionSections';

const LIMITS = [
  { key: 'hadith', icon: 'script-text-outline' },
  { key: 'schools', icon: 'scale-balance' },
  { key: 'checks', icon: 'shield-alert-outline' },
] as const;

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useEditions();
  return (
    <Screen title={t('library.sourcesTitle')}>
      <Banner icon="check-decagram" tone="primary" message={t('library.sourcesIntroduction')} />
      <Section title={t('library.limitsTitle')}>
        {LIMITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`library.limits.${key}.title`)}
            description={t(`library.limits.${key}.description`)}
          />
        ))}
      </Section>
      {isPending && <Skeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data && (
        <>
          <EditionSections editions={data.editions} />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('library.publisherNote', { version: data.corpusVersion })}
          </AppText>
        </>
      )}
    </Screen>
  );
}
