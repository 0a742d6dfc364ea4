import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';

interface ScreenIntroProps {
  title: string;
  text: string;
  /** The icon above the title. */
  children: ReactNode;
}

export function ScreenIntro({ title, text, children }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.icon}>{children}</View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, padding: SPACING.sm },
  icon: { alignItems: 'center', marginBottom: SPACING.xs },
});
