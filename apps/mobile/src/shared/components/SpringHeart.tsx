import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Icon } from '../ui/Icon';
import { startSpring } from '../ui/motion';

export interface SpringHeartProps {
  isFilled: boolean;
  color: string;
  size?: number;
}

/** A heart that springs when it becomes filled. */
export function SpringHeart({ isFilled, color, size }: SpringHeartProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const wasFilled = useRef(isFilled);

  useEffect(() => {
    if (isFilled && !wasFilled.current) {
      scale.setValue(0.5);
      startSpring(scale, 1, 18);
    }
    wasFilled.current = isFilled;
  }, [isFilled, scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name={isFilled ? 'heartFilled' : 'heart'} size={size} color={color} />
    </Animated.View>
  );
}
