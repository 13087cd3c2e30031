import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconText } from './IconText';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <IconText icon="alert-circle-outline" color="error">
        {message}
      </IconText>
    </View>
  );
}
