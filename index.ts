import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { deviceServices } from '@/services/device';
import { createStores } from '@/stores';
import { memoizeLast } from '@/utils/memoize';

// Created at the first render, since the bundle may be evaluated before Android has an activity.
const getStores = memoizeLast(createStores);

registerRootComponent(() =>
  createElement(App, { services: deviceServices, stores: getStores(deviceServices) }),
);
