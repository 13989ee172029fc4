import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button called `name`, and waits for the promises that its handler has started. */
export const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
