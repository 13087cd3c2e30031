import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from './IconText';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite">
      <IconText icon="alert-circle-outline" color="error">
        {message}
      </IconText>
    </View>
  );
}
