import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { SPACING } from '@/constants/layout';
import { useUiLanguage } from '@/hooks/use-settings';
import { useShowError } from '@/hooks/use-show-error';
import { joinLabels } from '@/i18n/source-labels';
import { isUiLanguage } from '@contracts/languages';
import { type Edition, editionSchema } from '@contracts/sources';

function EditionRow({ edition }: { edition: Edition }): ReactNode {
  const { t } = useTranslation();
  const uiLanguage = useUiLanguage();
  const showError = useShowError();
  const { kind, language, title, version, publisher, url, entryCount } = edition;
  const isCountedInVerses = ['quran', 'translation', 'tafsir'].includes(kind);
  const labels = [
    t(isCountedInVerses ? 'sources.verseCount' : 'library.entryCount', { count: entryCount }),
    publisher,
    version && t('library.version', { version }),
  ];
  return (
    <ListRow
      role="link"
      title={title}
      isContent
      description={joinLabels(labels, uiLanguage)}
      trailing={
        <View style={styles.trailing}>
          {isUiLanguage(language) && (
            <Badge tone="neutral" label={LANGUAGE_NAMES[language]} language={language} />
          )}
          {url !== null && <AppIcon name="open-in-new" size={18} />}
        </View>
      }
      onPress={url === null ? undefined : () => openURL(url).catch(showError)}
    />
  );
}

/** One section per kind of text. The edition in the UI language comes first. */
export function EditionSections({ editions }: { editions: Edition[] }): ReactNode {
  const { t } = useTranslation();
  const uiLanguage = useUiLanguage();
  const getRank = ({ language }: Edition): number => Number(language !== uiLanguage);
  return editionSchema.shape.kind.options.map((kind) => {
    const rows = editions
      .filter((edition) => edition.kind === kind)
      .sort((first, second) => getRank(first) - getRank(second))
      .map((edition) => <EditionRow key={edition.id} edition={edition} />);
    if (rows.length === 0) return null;
    return (
      <Section key={kind} title={t(`library.editionKinds.${kind}`)}>
        {rows}
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '36%', alignItems: 'flex-end', gap: SPACING.sm },
});
