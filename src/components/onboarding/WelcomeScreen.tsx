import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { CONTENT_COLUMN, MAX_DIALOG_WIDTH, SPACING } from '@/constants/layout';
import { useSignIn } from '@/hooks/account/use-sign-in';
import { IDENTITY_PROVIDERS, type IdentityProvider } from '@contracts/account';
import { PLANS, TRIAL_DAYS } from '@contracts/plans';

import { LegalLink } from './LegalLink';
import { ProviderButton } from './ProviderButton';
import { WelcomeHeader } from './WelcomeHeader';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const signIn = useSignIn();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [hasAttemptedSignIn, setHasAttemptedSignIn] = useState(false);
  const hasAgeError = hasAttemptedSignIn && !isAgeConfirmed;

  function startSignIn(provider: IdentityProvider): void {
    setHasAttemptedSignIn(true);
    if (isAgeConfirmed) signIn.mutate(provider);
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom: bottom }]}>
      <WelcomeHeader />
      <View style={styles.form}>
        <OfflineNotice />
        <View>
          <Checkbox
            label={t('welcome.ageConfirmation')}
            isChecked={isAgeConfirmed}
            hasError={hasAgeError}
            onChange={setIsAgeConfirmed}
          />
          {hasAgeError && (
            <View style={styles.ageError}>
              <ErrorText message={t('welcome.ageRequired')} />
            </View>
          )}
        </View>
        {IDENTITY_PROVIDERS.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={signIn.isPending && signIn.variables === provider}
            isDisabled={signIn.isPending && signIn.variables !== provider}
            onPress={() => startSignIn(provider)}
          />
        ))}
        <View style={styles.footer}>
          <AppText variant="secondary" color="onSurfaceVariant" isCentered>
            {t('welcome.trial', { days: TRIAL_DAYS, credits: PLANS.trial.credits })}
          </AppText>
          <View style={styles.links}>
            <LegalLink document="terms" />
            <LegalLink document="privacy" />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: {
    ...CONTENT_COLUMN,
    maxWidth: MAX_DIALOG_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
  },
  ageError: { paddingHorizontal: SPACING.sm },
  footer: { paddingVertical: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
