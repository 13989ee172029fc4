import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../AppContext';
import useReducedMotion from '../hooks/useReducedMotion';

export const ROW_HEIGHT = 44;

// A slow release on iOS starts no momentum and so has no end event. A pause marks every end.
const SCROLL_IDLE_MS = 120;

/**
 * Keeps a wheel scrolled to `selectedIndex`. When the user's scroll ends on another row,
 * `chooseIndex(index)` is called and returns the index that it has selected.
 */
const useWheelScroll = (selectedIndex, chooseIndex) => {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const [offsetY, setOffsetY] = useState(selectedIndex * ROW_HEIGHT);
  const [isDragging, setIsDragging] = useState(false);
  const scrollViewRef = useRef(null);
  const isAnimatingRef = useRef(false);
  const centeredIndex = Math.round(offsetY / ROW_HEIGHT);

  const scrollToIndex = (index, animated) => {
    const y = index * ROW_HEIGHT;
    isAnimatingRef.current = animated && Math.abs(y - offsetY) >= 1;
    scrollViewRef.current.scrollTo({ y, animated });
  };

  const handleSelectionChange = useEffectEvent(() => {
    if (!isDragging) {
      scrollToIndex(selectedIndex, !isMotionReduced);
    }
  });

  const handleScrollEnd = useEffectEvent(() => {
    if (isAnimatingRef.current) {
      scrollToIndex(selectedIndex, false);
    } else {
      const index = centeredIndex === selectedIndex ? selectedIndex : chooseIndex(centeredIndex);
      scrollToIndex(index, !isMotionReduced);
    }
  });

  useEffect(() => handleSelectionChange(), [selectedIndex]);

  useEffect(() => {
    const timer = isDragging ? null : setTimeout(() => handleScrollEnd(), SCROLL_IDLE_MS);
    return () => clearTimeout(timer);
  }, [isDragging, offsetY]);

  const handleScroll = ({ nativeEvent: { contentOffset } }) => {
    if (!isAnimatingRef.current && Math.round(contentOffset.y / ROW_HEIGHT) !== centeredIndex) {
      haptics.trigger('selection');
    }
    if (Math.abs(contentOffset.y - selectedIndex * ROW_HEIGHT) < 1) {
      isAnimatingRef.current = false;
    }
    setOffsetY(contentOffset.y);
  };

  const scrollViewProps = {
    ref: scrollViewRef,
    snapToInterval: ROW_HEIGHT,
    scrollEventThrottle: 32,
    onScroll: handleScroll,
    onContentSizeChange: () => scrollToIndex(selectedIndex, false),
    onScrollBeginDrag: () => {
      isAnimatingRef.current = false;
      setIsDragging(true);
    },
    onScrollEndDrag: () => setIsDragging(false),
  };

  return { centeredIndex, scrollViewProps };
};

export default useWheelScroll;
