import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';

import App from '../App';
import {createPreviewServices} from './createPreviewServices';
import {PREVIEW_FONTS} from './previewFonts';

async function startPreview() {
  const parameters = Object.fromEntries(
    new URLSearchParams(window.location.search),
  );
  const services = createPreviewServices(parameters);
  // Lets tests and the browser console inspect and control the stand-ins.
  window.previewServices = services;

  await loadAsync(PREVIEW_FONTS);
  await Promise.all([...document.fonts].map((font) => font.load()));
  // Starts in a new task, so that building a sample state is not timed as launch.
  await new Promise((resolve) => requestIdleCallback(resolve, {timeout: 100}));
  performance.mark('launch');
  registerRootComponent(() => <App services={services} />);
}

startPreview();
