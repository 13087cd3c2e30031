import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconText, QueryView, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDocumentFile } from '@/hooks/documents/useDocumentQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { DocumentDetail, FileType } from '@/services/api/generated';
import { deleteDocumentFiles } from '@/services/offline/documentFiles';
import { joinDetails } from '@/utils/text';

import { Watermark } from './Watermark';
import { ZoomableImage } from './ZoomableImage';

export function FileViewer({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const query = useDocumentFile(document);
  const { cachedFiles } = useServices();
  const isOnline = useIsOnline();
  const { fileType, title } = document;

  async function reloadFile(): Promise<void> {
    // The cached copy may be damaged. It is kept offline, where it cannot be replaced.
    if (isOnline) {
      await deleteDocumentFiles(cachedFiles, (documentId) => documentId === document.id);
    }
    await query.refetch();
  }

  if (!fileType) {
    const cause = document.purgedAt ? 'purged' : 'restricted';
    return (
      <EmptyState
        icon="lock-closed-outline"
        iconColor="textSecondary"
        title={t(`documents.viewer.${cause}Title`)}
        message={t(`documents.viewer.${cause}Message`)}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(uri) => (
        <FileContent key={query.dataUpdatedAt} uri={uri} fileType={fileType} title={title} onRetry={reloadFile} />
      )}
    </QueryView>
  );
}

interface FileContentProps {
  uri: string;
  fileType: FileType;
  title: string;
  onRetry: () => void;
}

function FileContent({ uri, fileType, title, onRetry }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const { PdfRenderer } = useServices();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = (): void => setHasFailed(true);

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('documents.viewer.failedTitle')}
        message={t('documents.viewer.failedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <View style={styles.pages}>
        {fileType === 'pdf' ? (
          <PdfRenderer
            uri={uri}
            onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
            onError={reportFailure}
          />
        ) : (
          <ZoomableImage uri={uri} label={title} onError={reportFailure} />
        )}
        <Watermark />
      </View>
      <Row isJustified style={styles.footer}>
        <IconText icon="checkmark-circle-outline" variant="caption">
          {t('documents.viewer.saved')}
        </IconText>
        <Typography variant="caption" color="textSecondary">
          {joinDetails(position && t('documents.viewer.page', position), t('documents.viewer.zoomHint'))}
        </Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  pages: { flex: 1, overflow: 'hidden' },
  footer: { minHeight: 40 },
});
