import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/chat/message/AnswerFooter';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useSourceContext } from '@/hooks/sources/use-library';
import { useSourceActions } from '@/hooks/sources/use-source-actions';
import {
  closeSourceSheet,
  resetSourceSheet,
  type SourceSelection,
  useSourceSheet,
} from '@/hooks/sources/use-source-sheet';
import { formatSourceTitle } from '@/i18n/source-labels';

import { LibrarySourceDetails } from './LibrarySourceDetails';

function useHeadings({ source, language }: SourceSelection): { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const verseContext = useSourceContext(source, language).data?.verseContext;
  const kindLabel = t(`sources.kinds.${source.kind}`);
  // A fiqh question is too long for a title, so the content shows it.
  if (source.kind === 'fiqh') return { title: kindLabel };
  const surahLabels = verseContext
    ? [
        t(`sources.revelationPlaces.${verseContext.revelationPlace}`),
        t('sources.verseCount', { count: verseContext.verseCount }),
      ]
    : [];
  return {
    title: formatSourceTitle(source, language),
    subtitle: [kindLabel, ...surahLabels].join(t('common.listSeparator')),
  };
}

function SelectedSourceSheet({ selection }: { selection: SourceSelection }): ReactNode {
  const { t } = useTranslation();
  const { source, language } = selection;
  const isOpen = useSourceSheet((state) => state.isOpen);
  const { title, subtitle } = useHeadings(selection);
  const { copyAction, askAboutSource } = useSourceActions(selection);
  const askLabel = t(source.kind === 'quran' ? 'sources.askAboutVerse' : 'sources.askAbout');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSourceSheet}
      title={title}
      titleLanguage={language}
      subtitle={subtitle}
      headerActions={source.kind !== 'file' && <ActionButton action={copyAction} />}
      footer={<Button label={askLabel} onPress={askAboutSource} />}
    >
      {source.kind === 'file' ? (
        <Banner icon="paperclip" message={t('sources.fileNote')} />
      ) : (
        <LibrarySourceDetails key={source.id} source={source} language={language} />
      )}
    </Sheet>
  );
}

export function SourceSheet(): ReactNode {
  const selection = useSourceSheet((state) => state.selection);
  // The sheet unmounts at sign-out, and its selection must not reach the next account.
  useEffect(() => resetSourceSheet, []);
  return selection && <SelectedSourceSheet selection={selection} />;
}
