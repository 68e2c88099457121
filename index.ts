import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/standalone/App';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
