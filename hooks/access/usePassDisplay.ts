import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

/** Block screenshots and maximize the brightness while the calling screen is focused. */
export function usePassDisplay(): void {
  const { display } = useServices();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useFocusEffect(useCallback(() => display.blockScreenshots(), [display]));
  // iOS keeps an app's brightness after the user switches to another app.
  useFocusEffect(useCallback(() => (isAppActive ? display.maximizeBrightness() : undefined), [display, isAppActive]));
}
