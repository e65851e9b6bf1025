import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';
import { ENTRANCE } from './theme';

export interface EntranceProps extends ViewProps {
  /** It also rises into place, unless the owner has asked for reduced motion. */
  rises?: boolean;
}

/** A view that fades in. */
export function Entrance({ rises, style, ...view }: EntranceProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const [still, setStill] = useState(true);

  useEffect(() => {
    if (rises) void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE.milliseconds,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress, rises]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [still ? 0 : ENTRANCE.rise, 0],
  });
  return (
    <Animated.View {...view} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
