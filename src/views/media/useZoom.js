import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import useReducedMotion from '../hooks/useReducedMotion';
import { constrainZoom, scaleZoom } from './photoGeometry';

const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const CENTER = { x: 0, y: 0 };
const DOUBLE_TAP_FACTOR = 2.5;
const DISMISS_DISTANCE = 120;
const ANIMATION_DURATION_MS = 200;

/** Pinch and double-tap zoom, panning, and a vertical swipe that calls `onDismiss` when unzoomed. */
const useZoom = ({ photoSize, viewport, onDismiss }) => {
  const isMotionReduced = useReducedMotion();
  const zoomRef = useRef(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));

  const setZoom = zoom => {
    zoomRef.current = zoom;
    Object.entries(values).forEach(([name, value]) => value.setValue(zoom[name]));
  };

  const animateZoom = zoom => {
    zoomRef.current = constrainZoom(zoom, photoSize, viewport);
    setIsZoomed(zoom.scale > 1);
    Object.entries(values).forEach(([name, value]) =>
      Animated.timing(value, {
        toValue: zoomRef.current[name],
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start(),
    );
  };

  const toggleZoom = point =>
    animateZoom(zoomRef.current.scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_FACTOR, point));

  const getCenteredPoint = (x, y) => ({ x: x - viewport.width / 2, y: y - viewport.height / 2 });

  const pinch = Gesture.Pinch()
    .withTestId('photoPinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom(scaleZoom(zoomRef.current, scaleChange, getCenteredPoint(focalX, focalY))),
    )
    .onEnd(() => animateZoom(zoomRef.current));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoomRef.current;
      setZoom({ scale, x: scale > 1 ? x + changeX : x, y: y + changeY });
    })
    .onEnd(() => {
      const { scale, y } = zoomRef.current;
      if (!isZoomed && scale === 1 && Math.abs(y) > DISMISS_DISTANCE) {
        onDismiss();
      } else {
        animateZoom(zoomRef.current);
      }
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoom(getCenteredPoint(x, y)));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    isZoomed,
    toggleZoom: () => toggleZoom(CENTER),
  };
};

export default useZoom;
