import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { IconText } from './IconText';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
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
