import { useCallback, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type Glyph } from '../icon';
import { Row } from '../layout/stacks';
import { Text } from '../text';
import { Touchable, type PressHandler } from './touchable';
import { useColors, useToneColors, type Tone } from '../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../theme/tokens';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
  icon: Glyph;
  tone: Tone;
  onPress: PressHandler;
}

function ActionButton({ label, icon, tone, onPress }: SwipeAction): ReactNode {
  const { strong } = useToneColors(tone);
  return (
    <Touchable label={label} onPress={onPress} style={[styles.action, { backgroundColor: strong }]}>
      <Icon glyph={icon} color="onPrimary" />
      <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

type RowRef = RefObject<SwipeableMethods | null>;

/** Closes the row that was open before. Null leaves no row open. */
export type SetOpenRow = (rowRef: RowRef | null) => void;

/** Returns the function that the rows of one list share, so that at most one of them is open. */
export function useSetOpenRow(): SetOpenRow {
  const openRowRef = useRef<RowRef>(null);
  return useCallback((rowRef) => {
    if (rowRef !== openRowRef.current) {
      openRowRef.current?.current?.close();
    }
    openRowRef.current = rowRef;
  }, []);
}

interface SwipeActionsProps {
  /** Identifies the item, so that a list cell reused for another item starts closed. */
  itemKey: string;
  actions: SwipeAction[];
  setOpenRow: SetOpenRow;
  /** While the row is swiped, a tap closes it and must do nothing else. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals `actions` when a row is swiped left. The row must also offer them without the gesture. */
export function SwipeActions({
  itemKey,
  actions,
  setOpenRow,
  children,
}: SwipeActionsProps): ReactNode {
  const { surface } = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const isSwiped = swipedKey === itemKey;
  if (swipedKey !== null && !isSwiped) {
    setSwipedKey(null);
  }

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function handleSwipeStart(): void {
    setSwipedKey(itemKey);
    setOpenRow(swipeableRef);
  }

  function runAction({ onPress }: SwipeAction): unknown {
    swipeableRef.current?.close();
    return onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setSwipedKey(null)}
      // The buttons exist only while the row is swiped, which keeps them from screen readers too.
      renderRightActions={() => (
        <Row gap={0} align="stretch" style={{ width: ACTION_WIDTH * actions.length }}>
          {isSwiped &&
            actions.map((action) => (
              <ActionButton key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
        </Row>
      )}
    >
      <View style={{ backgroundColor: surface }}>{children(isSwiped)}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
