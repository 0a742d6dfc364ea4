import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { hideToast, useToastStore } from '@/hooks/use-toast';

import { AppText } from './AppText';
import { SpringEntrance } from './SpringEntrance';
import { Touchable } from './Touchable';

const HEADER_HEIGHT = 60;

/** Shows the current toast below the header, where neither the keyboard nor the composer is. */
export function ToastHost(): ReactNode {
  const { colors } = useAppearance();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }, !action && styles.passThrough]}>
      <SpringEntrance
        key={toast.id}
        role="alert"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <AppText variant="secondary" color="inverseOnSurface" style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="secondary" weight="semibold" color="inversePrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </SpringEntrance>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  message: { flex: 1, padding: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.block,
  },
});
