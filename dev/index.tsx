import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createPreviewServices } from './standIns';
import { parseScenario } from './standIns/scenario';

const services = createPreviewServices(parseScenario(location.search));

registerRootComponent(() => <App services={services} />);
