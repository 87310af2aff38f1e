import { useEffect, useRef } from 'react';
import { Icon } from '../ui/Icon';
import type { SpringHeartProps } from './SpringHeart';

const KEYFRAMES = { scale: [0.5, 1.2, 0.95, 1] };

/** Uses the browser's own animation, which keeps Animated out of the web version's first bundle. */
export function SpringHeart({ isFilled, color, size }: SpringHeartProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const wasFilled = useRef(isFilled);

  useEffect(() => {
    if (isFilled && !wasFilled.current && !matchMedia('(prefers-reduced-motion)').matches) {
      elementRef.current?.animate(KEYFRAMES, { duration: 400, easing: 'ease-out' });
    }
    wasFilled.current = isFilled;
  }, [isFilled]);

  return (
    <div ref={elementRef}>
      <Icon name={isFilled ? 'heartFilled' : 'heart'} size={size} color={color} />
    </div>
  );
}
