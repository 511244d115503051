import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 14;
const STEP_DISTANCE = 48;
const DRAG_RATIO = 0.4;
const TRANSPARENT_OFFSET = 120;

type HorizontalSwipeProps = { onStep: (step: -1 | 1) => void; children: ReactNode };

/** A swipe to the left steps forward. A vertical drag is left to the surrounding scroll view. */
export function HorizontalSwipe({ onStep, children }: HorizontalSwipeProps) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offset.get()) / TRANSPARENT_OFFSET, 1),
    transform: [{ translateX: offset.get() }],
  }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= STEP_DISTANCE) {
        const step = translationX < 0 ? 1 : -1;
        onStep(step);
        offset.set(step * TRANSPARENT_OFFSET);
      }
      offset.set(withTiming(0, { duration: 220 }));
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
