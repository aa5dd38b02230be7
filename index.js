import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { App } from './src/App';

const adapters = createDeviceAdapters();

registerRootComponent(function Root() {
  return <App adapters={adapters} />;
});
