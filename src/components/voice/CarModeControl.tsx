import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowLayout } from '@/components/common/use-is-narrow-layout';
import { MAX_DIALOG_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import type { CarModeState } from '@/services/voice/car-mode';

import { VoiceIndicator } from './VoiceIndicator';

const PHASE_CONTENTS = {
  idle: { icon: 'microphone', titleKey: 'voice.car.tapToAsk', hintKey: 'voice.car.idleHint' },
  listening: { icon: 'waveform', titleKey: 'voice.listening', hintKey: 'voice.car.listeningHint' },
  asking: { icon: 'dots-horizontal', titleKey: 'chat.asking', hintKey: 'voice.car.stopHint' },
  speaking: { icon: 'volume-high', titleKey: 'voice.speaking', hintKey: 'voice.car.stopHint' },
} as const;

interface CarModeControlProps extends Pick<CarModeState, 'phase' | 'errorCode'> {
  onPress: () => void;
}

/** One button that fills the screen, so that it can be pressed without looking. */
export function CarModeControl({ phase, errorCode, onPress }: CarModeControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { width, height } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const { icon, titleKey, hintKey } = PHASE_CONTENTS[phase];
  const isActive = phase !== 'idle';
  const hintColor = isActive ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.control,
        isActive
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <VoiceIndicator
        icon={icon}
        size={Math.min(width * 0.72, height * 0.34)}
        isPulsing={phase === 'asking' || phase === 'speaking'}
      />
      <View style={styles.texts}>
        <AppText
          variant={isNarrow ? 'title' : 'display'}
          color={isActive ? 'onPrimaryContainer' : 'onSurface'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          isCentered
        >
          {t(titleKey)}
        </AppText>
        <AppText
          variant={isNarrow ? 'secondary' : 'body'}
          color={errorCode ? 'error' : hintColor}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          isCentered
          style={styles.hint}
        >
          {t(errorCode ? `voice.errors.${errorCode}` : hintKey)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
  texts: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, gap: SPACING.sm },
  // Two lines, so that the indicator stays in place between phases.
  hint: { minHeight: 48 },
});
