import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Section } from '@/components/common/Section';
import { SPACING } from '@/constants/layout';
import { joinLabels } from '@/i18n/source-labels';
import type { LibrarySource, SourceDetails } from '@contracts/sources';

import { LanguageLabel } from './LanguageLabel';

interface NoteProps {
  title: string;
  note: { text: string; language: string; attribution?: string };
  language: string;
}

function Note({ title, note, language }: NoteProps): ReactNode {
  return (
    <Section title={title}>
      <View style={styles.note}>
        <LanguageLabel textLanguage={note.language} language={language} />
        <AppText
          variant="translation"
          language={note.language}
          accessibilityLanguage={note.language}
        >
          {note.text}
        </AppText>
        {note.attribution !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" isContent>
            {note.attribution}
          </AppText>
        )}
      </View>
    </Section>
  );
}

interface SchoolReferenceProps {
  reference: SourceDetails['schoolReferences'][number];
  /** The language of the note and the titles. */
  language: string;
}

function SchoolReference({
  reference: { school, note, works },
  language,
}: SchoolReferenceProps): ReactNode {
  const { t } = useTranslation();
  const workLabels = works.map(({ title, author, volume, page }) => {
    const volumeLabel = volume === null ? null : t('sources.volume', { lng: language, volume });
    const pageLabel = page === null ? null : t('sources.page', { lng: language, pageNumber: page });
    return joinLabels([author, title, volumeLabel, pageLabel], language);
  });
  return (
    <View style={styles.note}>
      <View style={styles.badge}>
        <Badge label={t(`schools.${school}`)} />
      </View>
      {note !== null && (
        <AppText variant="secondary" isContent>
          {note}
        </AppText>
      )}
      {[...new Set(workLabels)].map((label) => (
        <AppText key={label} variant="caption" color="onSurfaceVariant" isContent>
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface SourceNotesProps {
  source: LibrarySource;
  details: SourceDetails;
  language: string;
}

export function SourceNotes({ source, details, language }: SourceNotesProps): ReactNode {
  const { t } = useTranslation();
  const { footnotes, commentary } = details;
  const schoolReferences = details.schoolReferences.filter(
    ({ note, works }) => note !== null || works.length > 0,
  );
  const commentaryTitle = t(source.kind === 'quran' ? 'sources.tafsir' : 'sources.explanation');
  return (
    <>
      {footnotes && <Note title={t('sources.footnotes')} note={footnotes} language={language} />}
      {commentary && <Note title={commentaryTitle} note={commentary} language={language} />}
      {schoolReferences.length > 0 && (
        <Section title={t('sources.schoolReferences')}>
          {schoolReferences.map((reference) => (
            <SchoolReference
              key={reference.school}
              reference={reference}
              language={'language' in source ? source.language : language}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, padding: SPACING.md },
  badge: { flexDirection: 'row' },
});
