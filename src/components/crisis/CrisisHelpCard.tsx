import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SPACING } from '@/constants/layout';
import { useHasCrisisMessage } from '@/hooks/crisis/use-has-crisis-message';
import { useHelpNumbers } from '@/hooks/crisis/use-help-numbers';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppearance } from '@/hooks/use-appearance';

import { PhoneRow } from './PhoneRow';

/** Of the window's height, so that large text leaves room for the answer. */
const MAX_HEIGHT_RATIO = 0.45;

function openHelp(): void {
  Keyboard.dismiss();
  router.navigate('/help');
}

function ExpandedCard({ onCollapse }: { onCollapse: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { country, emergencyNumbers } = useHelpNumbers();
  return (
    <Card style={[styles.card, { maxHeight, boxShadow: `0 -2px 8px ${colors.shadow}` }]}>
      <ScrollView bounces={false}>
        <View style={[styles.header, { backgroundColor: colors.primaryContainer }]}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="subheading"
              color="onPrimaryContainer"
              style={styles.title}
            >
              {t('help.heading')}
            </AppText>
            <IconButton
              icon="chevron-down"
              label={t('help.collapse')}
              color="onPrimaryContainer"
              onPress={onCollapse}
            />
          </View>
          <AppText variant="secondary" color="onPrimaryContainer">
            {t('help.cardMessage')}
          </AppText>
        </View>
        {emergencyNumbers.map(({ service, phoneNumber }) => (
          <View key={service}>
            <PhoneRow
              name={t(`help.services.${service}`)}
              description={country.name}
              phoneNumber={phoneNumber}
            />
            <Divider bold />
          </View>
        ))}
        <ListRow
          title={t('help.helplinesTitle')}
          description={t('help.helplinesHint')}
          onPress={openHelp}
        />
      </ScrollView>
    </Card>
  );
}

/** It collapses but cannot be dismissed: at 0 credits it is the only response to Send. */
function CollapsibleCard(): ReactNode {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  useAnnouncement(t('help.cardMessage'));

  if (isCollapsed || isKeyboardVisible) {
    return (
      <Button
        variant="tonal"
        isCompact
        icon="hand-heart-outline"
        label={t('help.getHelp')}
        onPress={openHelp}
      />
    );
  }
  return <ExpandedCard onCollapse={() => setIsCollapsed(true)} />;
}

export function CrisisHelpCard(): ReactNode {
  return useHasCrisisMessage() ? <CollapsibleCard /> : null;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  title: { flex: 1 },
});
