import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { MAX_DIALOG_WIDTH, RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { SpringEntrance } from './SpringEntrance';
import { useIsNarrowLayout } from './use-is-narrow-layout';

export interface DialogProps {
  isOpen: boolean;
  /** Called for the scrim and for Android's back button. */
  onClose: () => void;
  /** Focus a field here: `autoFocus` has no effect inside a modal on Android. */
  onShow?: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** They stay visible while the content scrolls. The confirming action comes last. */
  actions: ButtonProps[];
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  onShow,
  title,
  message,
  icon,
  isDestructive,
  actions,
  children,
}: DialogProps): ReactNode {
  const { colors } = useAppearance();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onShow={onShow}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SpringEntrance
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              marginVertical: Math.max(top, bottom, SPACING.lg),
            },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && !isNarrow && (
              <View style={styles.icon}>
                <IconTile icon={icon} isLarge isDestructive={isDestructive} />
              </View>
            )}
            <AppText role="heading" variant={isNarrow ? 'subheading' : 'title'} isCentered>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText
                variant={isNarrow ? 'secondary' : 'body'}
                color="onSurfaceVariant"
                isCentered
              >
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} isCompact style={styles.action} {...action} />
            ))}
          </View>
        </SpringEntrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADII.dialog,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xxl, paddingBottom: SPACING.sm, gap: SPACING.md },
  icon: { alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    paddingTop: SPACING.md,
  },
  action: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
