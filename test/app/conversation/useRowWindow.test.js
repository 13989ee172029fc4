import { act, renderHook } from '@testing-library/react-native';

import useRowWindow, { NEWER_ROW_STEP } from '../../../src/views/conversation/list/useRowWindow';

const ALL_ROWS = Array.from({ length: 1000 }, (_value, index) => ({ key: `row${index}` }));

const renderWindowAt = rowIndex => {
  const hook = renderHook(useRowWindow, { initialProps: ALL_ROWS });
  act(() => hook.result.current.moveToRow(ALL_ROWS[rowIndex].key));
  return hook;
};

test('a move to a distant row omits all but the nearest newer rows', () => {
  const { result } = renderWindowAt(900);

  expect(result.current.rows).toEqual(ALL_ROWS.slice(900 - NEWER_ROW_STEP));
});

test('newer rows are added to the same list', () => {
  const { result } = renderWindowAt(900);
  const { listKey } = result.current;

  act(() => result.current.showNewerRows());

  expect(result.current).toMatchObject({ listKey, startIndex: 900 - 2 * NEWER_ROW_STEP });
});

test('a move to the latest row starts a new list with every row', () => {
  const { result } = renderWindowAt(900);
  const { listKey } = result.current;

  act(() => result.current.moveToLatest());

  expect(result.current.rows).toEqual(ALL_ROWS);
  expect(result.current.listKey).not.toBe(listKey);
});

test('a row that arrives does not change a distant window', () => {
  const { result, rerender } = renderWindowAt(900);
  const expectedRows = result.current.rows;

  rerender([{ key: 'arrival' }, ...ALL_ROWS]);

  expect(result.current.rows).toEqual(expectedRows);
});

test('a row that arrives is included once the window has reached the latest row', () => {
  const { result, rerender } = renderWindowAt(2 * NEWER_ROW_STEP);
  act(() => result.current.showNewerRows());

  rerender([{ key: 'arrival' }, ...ALL_ROWS]);

  expect(result.current.rows[0].key).toBe('arrival');
});
