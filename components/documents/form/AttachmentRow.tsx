import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, IconContainer, ListRow, type Glyph, type ListRowProps } from '@/components/ui';
import type { Attachment, FileOrigin } from '@/hooks/documents/useAttachment';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { truncateMiddle } from '@/utils/documents/truncation';
import { formatFileSize, joinDetails } from '@/utils/text';

const MAX_VISIBLE_NAME_LENGTH = 36;

const FILE_ORIGINS: { origin: FileOrigin; icon: Glyph }[] = [
  { origin: 'files', icon: 'folder-open-outline' },
  { origin: 'camera', icon: 'camera-outline' },
  { origin: 'photos', icon: 'images-outline' },
];

interface AttachmentRowProps {
  attachment: Attachment | null;
  errorMessage: string | undefined;
  onPick: (origin: FileOrigin) => void;
  onRemove: () => void;
}

export function AttachmentRow({ attachment, errorMessage, onPick, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hint = joinDetails(attachment && formatFileSize(attachment.sizeBytes), t('documents.form.sizeLimit'));
  useAnnouncement(errorMessage);

  function getRowProps(): ListRowProps {
    if (!attachment) {
      const leading = <IconContainer icon="attach" tone="primary" />;
      return { title: t('documents.form.addFile'), titleColor: 'primaryText', leading };
    }
    return {
      title: truncateMiddle(attachment.name, MAX_VISIBLE_NAME_LENGTH),
      leading: attachment.isImage ? (
        <IconContainer icon="image-outline" tone="teal" />
      ) : (
        <IconContainer icon="document-text-outline" tone="error" />
      ),
      actions: <IconButton icon="trash-outline" label={t('documents.form.removeFile')} onPress={onRemove} />,
    };
  }

  return (
    <>
      <ListRow
        {...getRowProps()}
        subtitle={errorMessage ?? hint}
        subtitleColor={errorMessage ? 'error' : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t(attachment ? 'documents.form.replaceFile' : 'documents.form.addFile')}
          actions={FILE_ORIGINS.map(({ origin, icon }) => ({
            icon,
            label: t(`documents.form.fileOrigins.${origin}`),
            onPress: () => onPick(origin),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
