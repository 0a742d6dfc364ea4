import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { useQuoteCheck } from '@/hooks/sources/use-library';
import { useShowError } from '@/hooks/use-show-error';
import { getErrorCode } from '@contracts/errors';
import {
  MAX_QUOTE_LENGTH,
  type QuoteForm,
  quoteFormSchema,
  type QuoteResult,
} from '@contracts/library';

import { QuoteResultCard } from './QuoteResultCard';

function QuoteField({ control }: { control: Control<QuoteForm> }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const errorKey = error?.type === 'too_big' ? 'checkQuote.tooLong' : 'checkQuote.tooShort';
  return (
    <View style={styles.field}>
      <TextField
        label={t('checkQuote.fieldLabel')}
        placeholder={t('checkQuote.placeholder')}
        multiline
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        characterLimit={MAX_QUOTE_LENGTH}
        errorMessage={error && t(errorKey, { limit: MAX_QUOTE_LENGTH })}
      />
      {value === '' && (
        <Button
          variant="tonal"
          isCompact
          icon="content-paste"
          label={t('checkQuote.paste')}
          onPress={() => getStringAsync().then(onChange, showError)}
        />
      )}
    </View>
  );
}

export function CheckQuoteScreen(): ReactNode {
  const { t } = useTranslation();
  const check = useQuoteCheck();
  const { control, handleSubmit, reset } = useForm<QuoteForm>({
    resolver: zodResolver(quoteFormSchema),
    defaultValues: { text: '' },
  });

  function announceResults({ results }: { results: QuoteResult[] }): void {
    const titles = results.map(({ status }) => t(`checkQuote.results.${status}.title`));
    AccessibilityInfo.announceForAccessibility(titles.join('\n'));
  }

  const submitQuote = handleSubmit((form) => {
    Keyboard.dismiss();
    check.mutate(form, { onSuccess: announceResults });
  });

  function startNewCheck(): void {
    reset();
    check.reset();
  }

  if (check.data) {
    const footer = (
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label={t('checkQuote.edit')}
          onPress={check.reset}
          style={styles.action}
        />
        <Button
          label={t('checkQuote.checkAnother')}
          onPress={startNewCheck}
          style={styles.action}
        />
      </View>
    );
    return (
      <Screen key="results" title={t('library.checkQuoteTitle')} footer={footer}>
        {check.data.results.map((result, index) => (
          <QuoteResultCard key={index} result={result} />
        ))}
      </Screen>
    );
  }

  const footer = (
    <>
      {check.error && <ErrorText message={t(`errors.${getErrorCode(check.error)}`)} />}
      <Button label={t('checkQuote.submit')} isLoading={check.isPending} onPress={submitQuote} />
    </>
  );
  return (
    <Screen title={t('library.checkQuoteTitle')} footer={footer}>
      <OfflineNotice />
      <AppText color="onSurfaceVariant">{t('checkQuote.introduction')}</AppText>
      <QuoteField control={control} />
      <Banner icon="shield-check-outline" message={t('checkQuote.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
