import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createStores } from '@/stores';

import { createPreviewServices } from './standIns';
import { keepCoveredScreensLaidOut } from './standIns/coveredScreens';
import { addFallbackFonts } from './standIns/fallbackFonts';
import { parseScenario } from './standIns/scenario';
import { addTextInputPolyfills } from './standIns/textInputPolyfills';

addTextInputPolyfills();
addFallbackFonts();
keepCoveredScreensLaidOut();
const services = createPreviewServices(parseScenario(location.search));
const stores = createStores(services);

registerRootComponent(() => <App services={services} stores={stores} />);
