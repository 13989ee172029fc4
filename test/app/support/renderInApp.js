import { createStackNavigator } from '@react-navigation/stack';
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

const Stack = createStackNavigator();

/** Renders `component` as the only screen of a stack, and returns the context. */
export const renderScreen = (component, context, params) =>
  renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Screen" component={component} initialParams={params} />
    </Stack.Navigator>,
    context,
  );
