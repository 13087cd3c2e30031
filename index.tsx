import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/App';
import { createAppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/device/native';

void preventAutoHideAsync();

const services = createAppServices(createNativeServices());

registerRootComponent(() => <App services={services} />);
