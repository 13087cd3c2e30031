import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/app/auth/CodeEntryScreen';
import { PhoneEntryScreen } from '@/app/auth/PhoneEntryScreen';
import type { StackRoutes } from '@/types/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
