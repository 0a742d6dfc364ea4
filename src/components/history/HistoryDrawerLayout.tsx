import { Drawer, type DrawerNavigationOptions } from 'expo-router/drawer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHistoryLayout } from '@/hooks/history/use-history-layout';
import { useAppearance } from '@/hooks/use-appearance';

import { ConversationMenuHost } from './ConversationMenuHost';
import { DrawerFrame } from './DrawerFrame';
import { HistoryPanel } from './HistoryPanel';

/** Above the 10 dp at which a row starts to swipe. At its default of 5, the drawer would take every swipe. */
const DRAG_THRESHOLD = 24;

const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  configureGestureHandler: (gesture) =>
    gesture
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
};

/** The chat keeps its position in the tree at every width, so resizing does not remount it. */
export function HistoryDrawerLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { isTablet, isColumnVisible, panelWidth } = useHistoryLayout();
  const [query, setQuery] = useState('');
  const [isDragging, setIsDragging] = useState(false);

  return (
    <ConversationMenuHost>
      <View style={styles.columns}>
        {isColumnVisible && (
          <View
            style={[
              styles.historyColumn,
              { width: panelWidth, borderColor: colors.outlineVariant },
            ]}
          >
            <HistoryPanel query={query} onChangeQuery={setQuery} />
          </View>
        )}
        <View style={styles.chatColumn}>
          <Drawer
            screenOptions={{
              ...DRAWER_OPTIONS,
              swipeEnabled: !isTablet,
              drawerStyle: [styles.drawer, { width: panelWidth }],
              overlayColor: colors.scrim,
              overlayAccessibilityLabel: t('history.closeMenu'),
            }}
            screenListeners={{
              gestureStart: () => setIsDragging(true),
              gestureEnd: () => setIsDragging(false),
            }}
            drawerContent={({ navigation }) => (
              <DrawerFrame isDragging={isDragging} onClose={navigation.closeDrawer}>
                <HistoryPanel
                  query={query}
                  onChangeQuery={setQuery}
                  onNavigate={navigation.closeDrawer}
                />
              </DrawerFrame>
            )}
          />
        </View>
      </View>
    </ConversationMenuHost>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  historyColumn: { borderEndWidth: 1 },
  chatColumn: { flex: 1, overflow: 'hidden' },
  drawer: { overflow: 'hidden' },
});
