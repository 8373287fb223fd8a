import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Used until the chart has been laid out. */
const INITIAL_WIDTH = 280;

/** Measures a chart, and reports where a finger touches or slides on it. Its children must ignore touches. */
export function useChartTouch(onTouch: (x: number, y: number, width: number) => void): {
  width: number;
  viewProps: ViewProps;
} {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch(nativeEvent.locationX, nativeEvent.locationY, width);
  }

  return {
    width,
    viewProps: {
      // A screen that another one covers is laid out at zero width.
      onLayout: ({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
      onStartShouldSetResponder: () => true,
      onResponderGrant: handleTouch,
      onResponderMove: handleTouch,
    },
  };
}

/** Which of `slotCount` equal slots across `length` is nearest to `offset`. */
export function getSlotIndex(offset: number, length: number, slotCount: number): number {
  return Math.min(slotCount - 1, Math.max(0, Math.floor((offset / length) * slotCount)));
}
