import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { deviceServices } from '@/services/device';

registerRootComponent(() => createElement(App, { services: deviceServices }));
