import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DirectoryScreen } from '@/app/directory/DirectoryScreen';
import { DocumentInboxScreen } from '@/app/documents/DocumentInboxScreen';
import { OverviewScreen } from '@/app/home/OverviewScreen';
import { MeetingListScreen } from '@/app/meetings/MeetingListScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { Icon, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useRejectedActionCount } from '@/hooks/offline/useActionQueue';
import type { TabRoutes } from '@/types/navigation';
import { formatBadgeCount } from '@/utils/badgeCount';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(
  label: string,
  icon: 'home' | 'document-text' | 'calendar' | 'people' | 'person',
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: badgeCount > 0 ? `${formatBadgeCount(badgeCount)} ${label}` : label,
    tabBarBadge: badgeCount > 0 ? formatBadgeCount(badgeCount) : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primaryText' : 'textSecondary'} />
    ),
    tabBarLabel: ({ focused }) => <TabLabel label={label} isSelected={focused} />,
  };
}

function TabLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactElement {
  const isSmallPhone = useWindowDimensions().width < sizes.minRegularWidth;
  return (
    <Typography
      variant="badgeCount"
      color={isSelected ? 'primaryText' : 'textSecondary'}
      allowFontScaling={false}
      style={[styles.label, isSmallPhone && styles.smallLabel, !isSelected && styles.inactiveLabel]}
    >
      {label}
    </Typography>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const summary = useHomeSummary().data;
  const rejectedActionCount = useRejectedActionCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tab.Screen name="Home" component={OverviewScreen} options={getTabOptions(t('tabs.home'), 'home')} />
      <Tab.Screen
        name="Documents"
        component={DocumentInboxScreen}
        options={getTabOptions(t('tabs.documents'), 'document-text', summary?.pendingSignCount)}
      />
      <Tab.Screen
        name="Meetings"
        component={MeetingListScreen}
        options={getTabOptions(t('tabs.meetings'), 'calendar', summary?.unconfirmedMeetingCount)}
      />
      <Tab.Screen name="Directory" component={DirectoryScreen} options={getTabOptions(t('tabs.directory'), 'people')} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t('tabs.profile'), 'person', rejectedActionCount)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets "Documents" use the item's padding on a 320-point screen.
  label: { flexShrink: 0, marginHorizontal: -spacing.md },
  smallLabel: { fontSize: 11 },
  inactiveLabel: { fontWeight: '400' },
  badge: { end: -spacing.md, fontSize: 12, fontWeight: '600' },
});
