import { App } from '@/app/App';
import { createAppServices } from '@/services/appServices';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser';

const services = createAppServices(createBrowserServices());

// The screenshot run switches language and theme on the open screen through this function.
Object.assign(window, { updatePreferences: services.preferences.updatePreferences });

registerRootComponent(() => <App services={services} />);
