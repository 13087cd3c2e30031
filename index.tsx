import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/App';
import { SENTRY_DSN } from '@/config/environment';
import { createAppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/device/native';
import { registerBackgroundTask } from '@/services/device/native/backgroundTask';
import { startCrashReporting } from '@/services/device/native/crashReporting';
import { synchronizeInBackground } from '@/services/offline/backgroundSync';

startCrashReporting(SENTRY_DSN);
void preventAutoHideAsync();

const services = createAppServices(createNativeServices());

void registerBackgroundTask(() => synchronizeInBackground(services));
registerRootComponent(() => <App services={services} />);
