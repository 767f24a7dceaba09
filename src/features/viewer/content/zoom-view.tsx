import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { DOUBLE_TAP_ZOOM, MAX_ZOOM } from "../zoom-limits";

/** `x` and `y` move the content's centre away from the centre of the view. */
type Transform = { scale: number; x: number; y: number };

/** Pinch, drag and double tap for content that fills the view. */
export function ZoomView({ children }: { children: ReactNode }): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  function clampToEdges({ scale, x, y }: Transform): Transform {
    "worklet";
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function zoomAroundPoint(targetScale: number, pointX: number, pointY: number): Transform {
    "worklet";
    const current = transform.get();
    const scale = clamp(targetScale, 1, MAX_ZOOM);
    const factor = scale / current.scale;
    const originX = pointX - size.get().width / 2;
    const originY = pointY - size.get().height / 2;
    return clampToEdges({
      scale,
      x: originX + (current.x - originX) * factor,
      y: originY + (current.y - originY) * factor,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomAroundPoint(transform.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampToEdges({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM;
      transform.set(withTiming(zoomAroundPoint(targetScale, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
