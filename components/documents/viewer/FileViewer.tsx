import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconText, QueryView, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { FileDisplay } from '@/hooks/documents/useFileDisplay';
import { useServices } from '@/hooks/useServices';
import type { DocumentDetail, FileType } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { RenderFailure } from './RenderFailure';
import { Watermark } from './Watermark';
import { ZoomableImage } from './ZoomableImage';

interface FileViewerProps {
  document: DocumentDetail;
  fileDisplay: FileDisplay;
}

export function FileViewer({ document, fileDisplay }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { fileType, title } = document;
  const { uriQuery, status, setRenderStatus } = fileDisplay;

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
    <QueryView query={uriQuery} skeleton="detail">
      {(uri) =>
        status === 'failed' ? (
          <RenderFailure fileDisplay={fileDisplay} hasPendingStep={document.actionableStepId !== null} />
        ) : (
          <FileContent
            uri={uri}
            fileType={fileType}
            title={title}
            onLoad={() => setRenderStatus('displayed')}
            onError={() => setRenderStatus('failed')}
          />
        )
      }
    </QueryView>
  );
}

interface FileContentProps {
  uri: string;
  fileType: FileType;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

function FileContent({ uri, fileType, title, onLoad, onError }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const { PdfRenderer } = useServices();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();

  function handlePageChange(pageNumber: number, pageCount: number): void {
    setPosition({ pageNumber, pageCount });
    onLoad();
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.pages}>
        {fileType === 'pdf' ? (
          <PdfRenderer uri={uri} onPageChange={handlePageChange} onError={onError} />
        ) : (
          <ZoomableImage uri={uri} label={title} onLoad={onLoad} onError={onError} />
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
