import { lruMemoize } from '@reduxjs/toolkit';
import { Dimensions } from 'react-native';

const getBrowserDimensions = Dimensions.get;

/** A browser's `fontScale` is always 1. Views read the new value at the next resize. */
export const setFontScale = fontScale => {
  const addFontScale = lruMemoize(dimensions => ({ ...dimensions, fontScale }), { maxSize: 2 });
  Dimensions.get = name => addFontScale(getBrowserDimensions(name));
};
