import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { showDeviceNotice } from './adapters/deviceNotice';

// The end-to-end harness sets window.previewSettings before the page loads.
const settings = {
  apiUrl: `http://${window.location.hostname}:3000`,
  onDeviceCall: showDeviceNotice,
  ...window.previewSettings,
};

createPreviewAdapters(settings).then((adapters) => {
  registerRootComponent(function Preview() {
    return <App adapters={adapters} />;
  });
});
