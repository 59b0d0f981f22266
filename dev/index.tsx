import { App } from '@/App';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createFakeServices } from './fakes/createFakeServices';
import { createSimulator, type Simulator, type SimulatorSettings } from './fakes/simulator';
import { PhonePreview } from './preview/PhonePreview';
import { loadFonts } from './preview/loadFonts';
import { SAMPLE_TAGS } from './samples/tags';

declare global {
  interface Window {
    simulator?: Simulator;
    /** Browser tests set this before the page loads. */
    initialSimulatorSettings?: Partial<SimulatorSettings>;
  }
}

const MIN_WIDTH_FOR_PANEL = 800;

// A wide window shows the panel and loads this page again in a phone frame. Both share one simulator.
const simulator =
  window.parent.simulator ??
  createSimulator({
    languageCode: navigator.language.startsWith('ja') ? 'ja' : 'en',
    tagLines: SAMPLE_TAGS.decimalPair,
    transcripts: ['298円 3個'],
    ...window.initialSimulatorSettings,
  });
window.simulator = simulator;

const services = createFakeServices(simulator, AsyncStorage);
const hasPanel = window.innerWidth >= MIN_WIDTH_FOR_PANEL;

function DevRoot() {
  return hasPanel ? <PhonePreview simulator={simulator} /> : <App services={services} />;
}

void loadFonts().then(() => registerRootComponent(DevRoot));
