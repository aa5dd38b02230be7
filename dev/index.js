import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { showDeviceNotice } from './adapters/deviceNotice';
import { simulateTextScale } from './simulateTextScale';
import { storeSession } from './storeSession';

/** The end-to-end harness passes these settings in window.previewSettings. */
async function startPreview({
  apiUrl = `http://${window.location.hostname}:3000`,
  onDeviceCall = showDeviceNotice,
  textScale = 1,
  session,
} = {}) {
  const adapters = await createPreviewAdapters({ apiUrl, onDeviceCall });
  if (session) await storeSession(adapters, session);
  if (textScale !== 1) simulateTextScale(textScale);

  registerRootComponent(function Preview() {
    return <App adapters={adapters} />;
  });
}

startPreview(window.previewSettings);
