import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfRendererProps } from '@/services/device/types';

export function PdfRenderer({ uri, onPageChange, onError }: PdfRendererProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      // Official seals are annotations.
      enableAnnotationRendering
      fitPolicy={0}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
