import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Logo } from '@/components/common/Logo';
import { useIsNarrowLayout } from '@/components/common/use-is-narrow-layout';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useQuestionActions } from '@/hooks/chat/use-question-actions';
import { useHasAllConsents } from '@/hooks/use-session';

const STARTERS = [
  { id: 'wudu', icon: 'water-outline' },
  { id: 'sabr', icon: 'book-open-variant' },
  { id: 'travel', icon: 'scale-balance' },
  { id: 'parents', icon: 'weather-night' },
  { id: 'zakat', icon: 'hand-heart' },
] as const;

export function StarterQuestions(): ReactNode {
  const { t } = useTranslation();
  const { sendQuestion } = useQuestionActions();
  const mayAsk = useHasAllConsents();
  const isNarrow = useIsNarrowLayout();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <Logo size={60} />
        <AppText
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          isCentered
          style={styles.title}
        >
          {t('chat.greeting')}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t('chat.greetingPrompt')}
        </AppText>
      </View>
      {mayAsk &&
        STARTERS.map(({ id, icon }) => {
          const question = t(`starters.${id}.question`);
          return (
            <Card key={id}>
              <ListRow
                icon={icon}
                title={question}
                description={t(`starters.${id}.topic`)}
                trailing={null}
                onPress={() => sendQuestion(question)}
              />
            </Card>
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  greeting: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.md },
  title: { marginTop: SPACING.sm },
});
