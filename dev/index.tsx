import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createPreviewServices } from './standIns';
import { addFallbackFonts } from './standIns/fallbackFonts';
import { parseScenario } from './standIns/scenario';
import { addTextInputPolyfills } from './standIns/textInputPolyfills';

addTextInputPolyfills();
addFallbackFonts();
const services = createPreviewServices(parseScenario(location.search));

registerRootComponent(() => <App services={services} />);
