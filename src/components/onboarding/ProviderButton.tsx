import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import {
  PROVIDER_BUTTON_COLORS,
  PROVIDER_LOGO_PATHS,
  PROVIDER_NAMES,
} from '@/constants/identity-providers';
import { PILL_BUTTON, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import type { IdentityProvider } from '@contracts/account';

const LOGO_SIZE = 22;

function ProviderLogo({
  provider,
  color,
}: {
  provider: IdentityProvider;
  color: string;
}): ReactNode {
  if (provider === 'apple' || provider === 'linkedin') {
    return <MaterialCommunityIcons aria-hidden name={provider} size={LOGO_SIZE} color={color} />;
  }
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24">
      {PROVIDER_LOGO_PATHS[provider].map((path) => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
}

interface ProviderButtonProps {
  provider: IdentityProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useAppearance();
  const { background, border, text } = PROVIDER_BUTTON_COLORS[provider][isDark ? 'dark' : 'light'];
  const label = t('welcome.continueWith', { provider: PROVIDER_NAMES[provider] });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={LOGO_SIZE} color={text} />
      ) : (
        <ProviderLogo provider={provider} color={text} />
      )}
      <AppText weight="semibold" isCentered style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...PILL_BUTTON,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
