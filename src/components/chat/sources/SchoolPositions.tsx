import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { useSettings } from '@/hooks/use-settings';
import type { FiqhSource } from '@contracts/sources';

interface SchoolPositionsProps {
  source: FiqhSource;
  language: string;
}

/** One row per view. The view of the user's school, if one is set, comes first. */
export function SchoolPositions({ source, language }: SchoolPositionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const ownSchool = useSettings((settings) => settings.school);
  const ownPositions = source.positions.filter(
    ({ schools }) => ownSchool !== null && schools.includes(ownSchool),
  );
  const orderedPositions = [...new Set([...ownPositions, ...source.positions])];

  return orderedPositions.map(({ schools, text }, index) => (
    <View
      key={text}
      testID="school-position"
      style={[styles.position, index > 0 && styles.divider, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.badges}>
        {schools.map((school) => (
          <Badge
            key={school}
            label={t(`schools.${school}`, { lng: language })}
            language={language}
          />
        ))}
      </View>
      <AppText language={source.language} style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  position: { alignItems: 'flex-start', gap: SPACING.xs },
  divider: { paddingTop: SPACING.sm, borderTopWidth: 1 },
  text: { maxWidth: '100%' },
  badges: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
