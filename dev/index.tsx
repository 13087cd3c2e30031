import { App } from '@/app/App';
import { createAppServices } from '@/services/appServices';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser';

const services = createAppServices(createBrowserServices());

// The screenshot run switches the theme and resets queries on the open screen.
Object.assign(window, { services });

// A multiline TextInput grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

registerRootComponent(() => <App services={services} />);
