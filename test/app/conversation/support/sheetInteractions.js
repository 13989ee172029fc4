import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderConversation';

const SHEET_TRANSITION_MS = 400;

export const openMessageActions = async text => {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime(SHEET_TRANSITION_MS);
};

export const pressAndAnimate = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SHEET_TRANSITION_MS);
};
