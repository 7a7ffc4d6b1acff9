import { App } from '@chipless/mobile/App';
import { createServices, type Services } from '@chipless/mobile/src/services/createServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createSimulatedGps } from './createSimulatedGps';
import { devDevice } from './devDevice';

const services: Services = createServices({
  ...devDevice,
  location: createSimulatedGps(() => services),
});

registerRootComponent(() => createElement(App, { services }));
