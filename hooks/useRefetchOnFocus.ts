import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetch when the user returns to the screen. Tabs and covered screens stay mounted, so a remount does not. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch({ cancelRefetch: false })), [navigation, refetch]);
}
