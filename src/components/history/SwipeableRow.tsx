import { type ReactNode, useEffect, useRef } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/common/IconButton';
import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';

const ACTION_WIDTH = 60;

export interface RowAction {
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  perform: () => void;
}

export interface SwipeProps {
  isSwiped: boolean;
  onChangeSwiped: (isSwiped: boolean) => void;
}

interface SwipeableRowProps extends SwipeProps {
  actions: RowAction[];
  children: ReactNode;
}

/** Reveals `actions` at the end edge. The list owns `isSwiped`, because it recycles its rows. */
export function SwipeableRow({
  actions,
  isSwiped,
  onChangeSwiped,
  children,
}: SwipeableRowProps): ReactNode {
  const { direction } = useAppearance();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  function renderActions(): ReactNode {
    return (
      <View style={[styles.actions, { direction, width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map(({ name, label, icon, isDestructive, perform }) => (
            <IconButton
              key={name}
              icon={icon}
              label={label}
              color={isDestructive ? 'onError' : 'onPrimary'}
              background={isDestructive ? 'error' : 'primary'}
              onPress={() => {
                onChangeSwiped(false);
                perform();
              }}
              style={styles.action}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={direction === 'rtl' ? renderActions : undefined}
      renderRightActions={direction === 'ltr' ? renderActions : undefined}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onChangeSwiped(true)}
      onSwipeableClose={() => onChangeSwiped(false)}
      // Swipeable assumes the direction of I18nManager, which lags behind a change of language.
      containerStyle={[styles.container, { direction: I18nManager.isRTL ? 'rtl' : 'ltr' }]}
      childrenContainerStyle={{ direction }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.block },
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, height: 'auto', borderRadius: 0 },
});
