import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';

const adapters = createPhoneAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(PhoneApp);
