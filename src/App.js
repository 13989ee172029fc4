import { useEffect, useState } from 'react';

import AppProviders from './AppProviders';
import { createAppContext } from './createAppContext';
import RootNavigator from './navigation/RootNavigator';
import { startApp } from './redux/startApp';

const App = ({ services }) => {
  const [context] = useState(() => createAppContext(services));

  useEffect(() => context.store.dispatch(startApp()), [context]);

  return (
    <AppProviders context={context}>
      <RootNavigator />
    </AppProviders>
  );
};

export default App;
