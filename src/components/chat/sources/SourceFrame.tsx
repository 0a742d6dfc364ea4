import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { getLanguageDirection } from '@contracts/languages';
import type { Source } from '@contracts/sources';

interface SourceFrameProps extends ViewProps {
  kind: Source['kind'];
  language: string;
}

/** The surface of a source. Only the Qur'an is gold, and a user's file has a dashed outline. */
export function SourceFrame({ kind, language, style, ...viewProps }: SourceFrameProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      {...viewProps}
      style={[
        styles.frame,
        { direction: getLanguageDirection(language) },
        kind === 'quran'
          ? { backgroundColor: colors.scriptureBackground, borderColor: colors.scriptureOutline }
          : { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        kind === 'file' && { borderStyle: 'dashed', borderColor: colors.outline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.block, overflow: 'hidden' },
});
