import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';

const adapters = createBrowserAdapters();

function PreviewApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(PreviewApp);
