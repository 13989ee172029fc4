import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses an element once it is on screen, and flushes the promises that the press starts. */
export const pressByRole = async (role, name) => {
  const element = await screen.findByRole(role, { name });
  // fireEvent returns the handler's promise, which may never settle, so it is not awaited.
  await act(async () => {
    fireEvent.press(element);
  });
};

export const pressButton = name => pressByRole('button', name);

export const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** A mock `callFunction` that rejects with `reason`. */
export const createRefusingCaller = reason =>
  jest.fn().mockRejectedValue(Object.assign(new Error(reason), { reason }));
