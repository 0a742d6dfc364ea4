import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { EmptyState, ErrorState } from '@/components/common/EmptyState';
import { RadioRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { useUiLanguage } from '@/hooks/use-settings';
import { useVoicePicker } from '@/hooks/voice/use-voice-picker';
import { joinLabels } from '@/i18n/source-labels';

function VoiceList(): ReactNode {
  const { t } = useTranslation();
  const language = useUiLanguage();
  const { voicesQuery, selectedVoiceId, isSamplePlaying, selectVoice } = useVoicePicker();
  const { data: voices, error, refetch } = voicesQuery;

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!voices) return <Skeleton rowCount={4} rowHeight={56} />;
  if (voices.length === 0) {
    return (
      <EmptyState
        icon="account-voice-off"
        title={t('voice.picker.emptyTitle')}
        message={t('voice.picker.emptyMessage')}
        action={{ label: t('voice.checkAgain'), icon: 'refresh', onPress: refetch }}
      />
    );
  }

  const options = [
    { id: null, title: t('voice.picker.deviceDefault'), description: '' },
    ...voices.map(({ id, name, region, isEnhanced }, index) => ({
      id,
      title: name ?? t('voice.picker.numberedVoice', { number: index + 1 }),
      description: joinLabels([region, isEnhanced ? t('voice.picker.enhanced') : null], language),
    })),
  ];
  return (
    <>
      <AppText color="onSurfaceVariant">{t('voice.picker.intro')}</AppText>
      <Section radioGroupLabel={t('voice.settingsTitle')} title={LANGUAGE_NAMES[language]}>
        {options.map(({ id, title, description }) => (
          <RadioRow
            key={id ?? 'default'}
            title={title}
            description={description || undefined}
            icon={id === selectedVoiceId && isSamplePlaying ? 'volume-high' : 'play'}
            isSelected={id === selectedVoiceId}
            onPress={() => selectVoice(id)}
          />
        ))}
      </Section>
      <Banner icon="book-open-page-variant-outline" message={t('voice.picker.noRecitation')} />
    </>
  );
}

export function VoiceSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('voice.settingsTitle')}>
      <VoiceList />
    </Screen>
  );
}
