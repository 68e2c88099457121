// The preview's entry point: the phone app, with stand-ins for the phone's services.
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '@/app/standalone/App';
import { fonts } from '@/components/theme';

import { createPreviewServices } from './standIns/previewServices';

function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
    [fonts.medium]: require('../assets/fonts/Inter-Medium.ttf'),
    [fonts.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
    [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  });
}

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
