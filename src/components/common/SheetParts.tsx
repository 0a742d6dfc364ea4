// The library's own backdrop, background and handle carry English accessibility labels.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      accessible={false}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={[style, styles.background, { backgroundColor: useAppearance().colors.surface }]} />
  );
}

export function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useAppearance().colors.outline }]} />;
}

interface SheetFooterProps extends PropsWithChildren<BottomSheetFooterProps> {
  onChangeHeight: (height: number) => void;
}

export function SheetFooter({
  onChangeHeight,
  children,
  ...footerProps
}: SheetFooterProps): ReactNode {
  const { colors } = useAppearance();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        onLayout={({ nativeEvent }) => onChangeHeight(nativeEvent.layout.height)}
        style={[
          styles.footer,
          { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {children}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    opacity: 0.5,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
