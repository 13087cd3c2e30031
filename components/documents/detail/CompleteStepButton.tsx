import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type Glyph } from '@/components/ui';
import type { FileDisplay } from '@/hooks/documents/useFileDisplay';

interface CompleteStepButtonProps {
  label: string;
  icon?: Glyph;
  fileDisplay: FileDisplay;
  onPress: () => void;
}

/** Approve or Mark read. While the file loads, the label gives the reason, because a hint would resize the bar. */
export function CompleteStepButton({ label, icon, fileDisplay, onPress }: CompleteStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const isLoadingFile = fileDisplay.status === 'loading';
  return (
    <Button
      grow={6}
      icon={isLoadingFile ? undefined : icon}
      label={isLoadingFile ? t('common.loading') : label}
      isDisabled={isLoadingFile || !fileDisplay.hasSeenFile}
      onPress={onPress}
    />
  );
}
