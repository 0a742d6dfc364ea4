import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';
import { useSourceContext } from '@/hooks/sources/use-library';
import { useShowError } from '@/hooks/use-show-error';
import type { LibrarySource, QuranSource } from '@contracts/sources';

import { NeighbouringVerse } from './NeighbouringVerse';
import { SourceContent } from './SourceContent';
import { SourceFrame } from './SourceFrame';
import { SourceNotes } from './SourceNotes';

const TANZIL_URL = 'https://tanzil.net';

/** About two lines. A longer previous verse would push the cited one out of view. */
const MAX_EXPANDED_VERSE_LENGTH = 140;

interface DetailsProps<Kind> {
  source: Kind;
  language: string;
}

function PreviousVerse({ source, language }: DetailsProps<QuranSource>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    source.verses.every(({ arabic }) => arabic.length <= MAX_EXPANDED_VERSE_LENGTH),
  );
  if (isExpanded) return <NeighbouringVerse verse={source} language={language} />;
  return (
    <Button
      variant="text"
      isCompact
      icon="chevron-up"
      label={t('sources.showPreviousVerse')}
      onPress={() => setIsExpanded(true)}
    />
  );
}

function ArabicTextCredit(): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  return (
    <Button
      variant="text"
      isCompact
      icon="open-in-new"
      label={t('sources.arabicCredit')}
      onPress={() => openURL(TANZIL_URL).catch(showError)}
    />
  );
}

/** The stored source shows at once, also offline; its context follows from the server. */
export function LibrarySourceDetails({ source, language }: DetailsProps<LibrarySource>): ReactNode {
  const { t } = useTranslation();
  const { data: context, error, isPending, refetch } = useSourceContext(source, language);
  const { previousVerse, nextVerse } = context?.verseContext ?? {};
  const isUnreviewed = source.kind === 'fiqh' || source.kind === 'term';
  return (
    <>
      {isUnreviewed ? (
        <Banner icon="information-outline" message={t('sources.unreviewed')} />
      ) : (
        <View style={styles.provenance}>
          <AppIcon name="check-decagram" size={18} color="primary" />
          <AppText variant="secondary" color="primary" style={styles.provenanceText}>
            {t('sources.quotedFromLibrary')}
          </AppText>
        </View>
      )}
      {previousVerse && <PreviousVerse source={previousVerse} language={language} />}
      <SourceFrame kind={source.kind} language={language} style={styles.frame}>
        {source.kind === 'fiqh' && (
          <AppText weight="semibold" language={source.language}>
            {source.question}
          </AppText>
        )}
        <SourceContent source={source} language={language} />
      </SourceFrame>
      {nextVerse && <NeighbouringVerse verse={nextVerse} language={language} />}
      {context && <SourceNotes source={source} details={context} language={language} />}
      {context && source.kind === 'quran' && <ArabicTextCredit />}
      {isPending && <Skeleton rowCount={2} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </>
  );
}

const styles = StyleSheet.create({
  provenance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  provenanceText: { flex: 1 },
  frame: { gap: SPACING.md, padding: SPACING.md },
});
