import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../AppContext';
import useReducedMotion from '../hooks/useReducedMotion';

export const ROW_HEIGHT = 44;

// A slow release on iOS starts no momentum and so has no end event. A pause marks every end.
const SCROLL_IDLE_MS = 120;

const isAtIndex = (offsetY, index) => Math.abs(offsetY - index * ROW_HEIGHT) < 1;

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

  const jumpToSelection = () => {
    isAnimatingRef.current = false;
    scrollViewRef.current.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  };

  const scrollToIndex = index => {
    if (!isAtIndex(offsetY, index)) {
      isAnimatingRef.current = true;
      scrollViewRef.current.scrollTo({ y: index * ROW_HEIGHT, animated: !isMotionReduced });
    }
  };

  const handleSelectionChange = useEffectEvent(() => {
    if (!isDragging) {
      scrollToIndex(selectedIndex);
    }
  });

  const handleScrollEnd = useEffectEvent(() => {
    // A pause in the wheel's own animation must not change the selection. Jumping to it instead
    // would let the rest of that animation overshoot.
    const isUserChoice = !isAnimatingRef.current && centeredIndex !== selectedIndex;
    scrollToIndex(isUserChoice ? chooseIndex(centeredIndex) : selectedIndex);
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
    if (isAtIndex(contentOffset.y, selectedIndex)) {
      isAnimatingRef.current = false;
    }
    setOffsetY(contentOffset.y);
  };

  const scrollViewProps = {
    ref: scrollViewRef,
    snapToInterval: ROW_HEIGHT,
    // With a larger value, Android drops events, including the last one.
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onContentSizeChange: jumpToSelection,
    onScrollBeginDrag: () => {
      isAnimatingRef.current = false;
      setIsDragging(true);
    },
    onScrollEndDrag: () => setIsDragging(false),
  };

  return { centeredIndex, scrollViewProps };
};

export default useWheelScroll;
