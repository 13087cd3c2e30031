import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccessRoutes } from './access';
import type { AuditRoutes } from './audit';
import type { DiningRoutes } from './dining';
import type { DirectoryRoutes } from './directory';
import type { DocumentInboxParams, DocumentsRoutes } from './documents';
import type { MeetingListParams, MeetingsRoutes } from './meetings';
import type { NotificationsRoutes } from './notifications';
import type { OfflineRoutes } from './offline';
import type { PersonnelRoutes } from './personnel';
import type { SmsRoutes } from './sms';
import type { VehiclesRoutes } from './vehicles';

export type TabRoutes = {
  Home: undefined;
  Documents: DocumentInboxParams;
  Meetings: MeetingListParams;
  Directory: undefined;
  Profile: undefined;
};

type CoreRoutes = {
  PhoneEntry: undefined;
  CodeEntry: { phone: string; resendAt: number };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
};

export type StackRoutes = CoreRoutes &
  AccessRoutes &
  AuditRoutes &
  DiningRoutes &
  DirectoryRoutes &
  DocumentsRoutes &
  MeetingsRoutes &
  NotificationsRoutes &
  OfflineRoutes &
  PersonnelRoutes &
  SmsRoutes &
  VehiclesRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<keyof StackRoutes>
>;

/** A module's screen components, one for each of its routes. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<StackScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` by declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
