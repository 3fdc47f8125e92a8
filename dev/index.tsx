import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createPreviewServices } from './standIns';
import { parseScenario } from './standIns/scenario';
import { addCurrentlyFocusedInput } from './standIns/textInputState';

addCurrentlyFocusedInput();
const services = createPreviewServices(parseScenario(location.search));

registerRootComponent(() => <App services={services} />);
