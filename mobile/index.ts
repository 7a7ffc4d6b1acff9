import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { defineLocationTask } from './src/native/locationTask';
import { nativeDevice } from './src/native/nativeDevice';
import { createServices } from './src/services/createServices';

const services = createServices(nativeDevice);

defineLocationTask(services.recorder.handleFixes);
registerRootComponent(() => createElement(App, { services }));
