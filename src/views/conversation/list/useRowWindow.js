import { useCallback, useMemo, useState } from 'react';

// More than half a screen of rows, so that the anchor can be scrolled to the middle.
export const NEWER_ROW_STEP = 20;

/**
 * A list can scroll only as far as the rows that it has laid out, so it cannot skip thousands.
 * `moveToRow(key)` instead starts a new list, identified by `listKey`, that omits all but the
 * nearest of the newer rows. `showNewerRows` restores those step by step.
 */
const useRowWindow = allRows => {
  const [anchor, setAnchor] = useState({ key: null, newerRowCount: 0, listKey: 0 });
  const anchorIndex = allRows.findIndex(({ key }) => key === anchor.key);
  const startIndex = Math.max(anchorIndex - anchor.newerRowCount, 0);

  // Once the window includes the latest row, it also includes every row that arrives.
  if (anchor.key !== null && startIndex === 0) {
    setAnchor({ ...anchor, key: null });
  }

  return {
    rows: useMemo(() => allRows.slice(startIndex), [allRows, startIndex]),
    startIndex,
    listKey: anchor.listKey,
    moveToRow: useCallback(
      key =>
        setAnchor(({ listKey }) => ({ key, newerRowCount: NEWER_ROW_STEP, listKey: listKey + 1 })),
      [],
    ),
    moveToLatest: useCallback(
      () =>
        setAnchor(current =>
          current.key === null ? current : { ...current, key: null, listKey: current.listKey + 1 },
        ),
      [],
    ),
    showNewerRows: useCallback(
      () =>
        setAnchor(current => ({
          ...current,
          newerRowCount: current.newerRowCount + NEWER_ROW_STEP,
        })),
      [],
    ),
  };
};

export default useRowWindow;
