import { useState } from 'react';

/** Returns the last `value` that was set, so that a closing sheet or dialog keeps its content. */
const useRetainedValue = value => {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
};

export default useRetainedValue;
