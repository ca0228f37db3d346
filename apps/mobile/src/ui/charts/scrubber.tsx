import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestIndex } from './axis';

const DRAG_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ScrubberProps {
  /** The chart's text alternative. */
  label: string;
  /** The position of each item, from 0 at the left edge to 1 at the right. */
  fractions: number[];
  selectedIndex: number;
  /** What a screen reader says for the selected item. */
  valueText: string;
  onSelect: (index: number) => void;
  height: number;
  children: ReactNode;
}

/**
 * Selects a chart's item by a tap, a sideways drag or a screen reader's adjust gesture.
 * A vertical drag is left to the surrounding scroll view.
 */
export function Scrubber({
  label,
  fractions,
  selectedIndex,
  valueText,
  onSelect,
  height,
  children,
}: ScrubberProps): ReactNode {
  const [width, setWidth] = useState(1);

  function selectNearestItem({ x }: { x: number }): void {
    onSelect(findNearestIndex(fractions, x / width));
  }

  function selectAdjacentItem(step: number): void {
    onSelect(Math.min(Math.max(selectedIndex + step, 0), fractions.length - 1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestItem),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestItem),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS gives the adjustable trait to this name only, not to role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectAdjacentItem(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ flex: 1, height }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
