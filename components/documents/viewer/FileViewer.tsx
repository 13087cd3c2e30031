import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconText, QueryView, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDocumentFile } from '@/hooks/documents/useDocumentQueries';
import { useServices } from '@/hooks/useServices';
import type { DocumentDetail, FileType } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { Watermark } from './Watermark';
import { ZoomableImage } from './ZoomableImage';

export function FileViewer({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const query = useDocumentFile(document);
  const { fileType } = document;
  if (!fileType) {
    const cause = document.purgedAt ? 'purged' : 'restricted';
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t(`documents.viewer.${cause}Title`)}
        message={t(`documents.viewer.${cause}Message`)}
      />
    );
  }
  return (
    <QueryView query={query}>{(uri) => <FileContent uri={uri} fileType={fileType} title={document.title} />}</QueryView>
  );
}

function FileContent({ uri, fileType, title }: { uri: string; fileType: FileType; title: string }): ReactElement {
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
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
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
