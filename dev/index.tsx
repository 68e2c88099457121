// The preview's entry point: the phone app, with stand-ins for the phone's services.
// `?host` opens the stand-in host instead, and `?plugin` one plug-in view that fills the window.
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';

import { PluginApp } from '@/app/plugin/PluginApp';
import { App } from '@/app/standalone/App';
import { startInstrument } from '@/app/standalone/startInstrument';
import { fonts } from '@/components/theme';

import { StandInHost } from './host/StandInHost';
import { createTrackFactory } from './host/track';
import { createPreviewServices } from './standIns/previewServices';

function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
    [fonts.medium]: require('../assets/fonts/Inter-Medium.ttf'),
    [fonts.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
    [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  });
}

async function createRootElement(): Promise<ReactElement> {
  const query = new URLSearchParams(location.search);
  if (query.has('host')) return <StandInHost createTrack={await createTrackFactory()} />;
  if (query.has('plugin')) return <PluginApp services={(await createTrackFactory())().services} />;
  return <App instrument={startInstrument(await createPreviewServices())} />;
}

async function startPreview(): Promise<void> {
  const [rootElement] = await Promise.all([createRootElement(), loadFonts()]);
  registerRootComponent(() => rootElement);
}

void startPreview();
