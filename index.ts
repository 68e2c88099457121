import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/standalone/App';
import { startInstrument } from '@/app/standalone/startInstrument';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';

// Android can mount the root component again in the same runtime; the instrument outlives it.
const instrument = startInstrument(createPhoneServices());

registerRootComponent(() => createElement(App, { instrument }));
