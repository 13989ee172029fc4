import { onSnapshot } from 'firebase/firestore';

import { subscribeToQuery } from '../../../src/firebase/subscriptions';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(), Timestamp: class {} }));

const createDocument = id => ({ id, ref: { path: id }, exists: () => true, data: () => ({}) });

const emitSnapshot = ({ ids, changedIds = ids, fromCache = false }) =>
  onSnapshot.mock.lastCall[2]({
    docs: ids.map(createDocument),
    empty: ids.length === 0,
    docChanges: () => changedIds.map(id => ({ doc: createDocument(id) })),
    metadata: { fromCache },
  });

const emitError = code => onSnapshot.mock.lastCall[3]({ code, message: code });

beforeEach(() => onSnapshot.mockReset().mockReturnValue(jest.fn()));

test('reports the empty snapshot of an offline start as an error, not as data', () => {
  const handlers = { onData: jest.fn(), onError: jest.fn() };
  subscribeToQuery('query', handlers);

  emitSnapshot({ ids: [], fromCache: true });

  expect(handlers.onData).not.toHaveBeenCalled();
  expect(handlers.onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});

test('keeps the object of a document that has not changed', () => {
  const onData = jest.fn();
  subscribeToQuery('query', { onData });
  emitSnapshot({ ids: ['a'] });

  emitSnapshot({ ids: ['a', 'b'], changedIds: ['b'] });

  expect(onData.mock.calls[1][0][0]).toBe(onData.mock.calls[0][0][0]);
});

test('listens again after an error', () => {
  const onData = jest.fn();
  subscribeToQuery('query', { onData });

  emitError('resource-exhausted');
  jest.runOnlyPendingTimers();

  expect(onSnapshot).toHaveBeenCalledTimes(2);
});

test('does not listen again once it is stopped', () => {
  const unsubscribe = subscribeToQuery('query', { onData: jest.fn() });
  emitError('resource-exhausted');

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(onSnapshot).toHaveBeenCalledTimes(1);
});
