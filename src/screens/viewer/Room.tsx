import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '@/model/geometry';

interface RoomProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Takes the space that is left and tells its content the size, which the content can't change. */
export function Room({ style, children }: RoomProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={[styles.room, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that lies behind another has no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
