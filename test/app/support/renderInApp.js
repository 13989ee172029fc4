import { render } from '@testing-library/react-native';

import AppProviders from '../../../src/AppProviders';
import { createTestContext } from './createTestContext';

/** Renders `element` inside the app's providers, and returns the context. */
export const renderInApp = (element, context = createTestContext()) => {
  render(element, {
    wrapper: ({ children }) => <AppProviders context={context}>{children}</AppProviders>,
  });
  return context;
};
