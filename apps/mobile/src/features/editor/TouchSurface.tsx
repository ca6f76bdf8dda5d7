import type { Point } from '@wireless-printing/core/editing/strokes';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

interface Props {
  label: string;
  onStart(point: Point): void;
  onMove(fingers: Point[]): void;
  onEnd?(): void;
}

// Browsers would otherwise scroll or select text under the finger.
const OWN_GESTURES = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** Covers its parent, and reports fingers in the parent's coordinates. */
export function TouchSurface({ label, onStart, onMove, onEnd }: Props) {
  const origin = useRef<Point>([0, 0]);
  const start = ({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) => {
    origin.current = [pageX - locationX, pageY - locationY];
    onStart([locationX, locationY]);
  };
  const move = ({ nativeEvent }: GestureResponderEvent) =>
    onMove(
      nativeEvent.touches.map(({ pageX, pageY }) => [pageX - origin.current[0], pageY - origin.current[1]]),
    );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, OWN_GESTURES]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
      onResponderRelease={onEnd}
      onResponderTerminate={onEnd}
    />
  );
}
