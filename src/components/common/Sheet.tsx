import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useRegisterSheet } from '@/hooks/use-open-sheets';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetFooter, SheetHandle } from './SheetParts';

export const InsideSheetContext = createContext(false);

const TOP_GAP = 48;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The title is content, not a UI string. */
  isContentTitle?: boolean;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  isContentTitle,
  subtitle,
  headerActions,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isOpen, onClose);
  useRegisterSheet(isOpen);

  useEffect(() => {
    // Dismissing a modal that is not presented would block its next presentation.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={top + TOP_GAP}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={
        footer ? (props) => <SheetFooter {...props}>{footer}</SheetFooter> : undefined
      }
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView
        enableFooterMarginAdjustment={Boolean(footer)}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: footer ? 0 : bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.title}>
              <AppText
                role="heading"
                variant="title"
                isContent={isContentTitle}
                style={styles.titleText}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="secondary" color="onSurfaceVariant" style={styles.titleText}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {headerActions}
            <IconButton
              icon="close"
              label={t('common.close')}
              color="onSurfaceVariant"
              onPress={onClose}
            />
          </View>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start' },
  titleText: { maxWidth: '100%' },
});
