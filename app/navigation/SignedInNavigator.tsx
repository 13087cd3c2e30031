import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { accessScreens } from '@/app/access/screens';
import { auditScreens } from '@/app/audit/screens';
import { diningScreens } from '@/app/dining/screens';
import { directoryScreens } from '@/app/directory/screens';
import { documentsScreens } from '@/app/documents/screens';
import { meetingsScreens } from '@/app/meetings/screens';
import { notificationsScreens } from '@/app/notifications/screens';
import { offlineScreens } from '@/app/offline/screens';
import { personnelScreens } from '@/app/personnel/screens';
import { AboutScreen } from '@/app/profile/AboutScreen';
import { smsScreens } from '@/app/sms/screens';
import { vehiclesScreens } from '@/app/vehicles/screens';
import { CurrentPersonContext } from '@/hooks/auth/useCurrentPerson';
import { useReminders } from '@/hooks/notifications/useReminders';
import { useSystemNotifications } from '@/hooks/notifications/useSystemNotifications';
import type { PersonResponse } from '@/services/api/generated';
import { getCurrentPersonOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const screens = {
  Tabs: TabNavigator,
  About: AboutScreen,
  ...accessScreens,
  ...auditScreens,
  ...diningScreens,
  ...directoryScreens,
  ...documentsScreens,
  ...meetingsScreens,
  ...notificationsScreens,
  ...offlineScreens,
  ...personnelScreens,
  ...smsScreens,
  ...vehiclesScreens,
};

export function SignedInNavigator({ storedPerson }: { storedPerson: PersonResponse }): ReactElement {
  const { data: person = storedPerson } = useQuery(getCurrentPersonOptions());
  useSystemNotifications();
  useReminders();
  return (
    <CurrentPersonContext value={person}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </CurrentPersonContext>
  );
}
