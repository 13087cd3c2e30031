import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoutingTrail } from '@/components/documents/trail/RoutingTrail';
import { FileViewer } from '@/components/documents/viewer/FileViewer';
import { Screen, SegmentedControl } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useFileDisplay } from '@/hooks/documents/useFileDisplay';
import { useTheme } from '@/hooks/useTheme';
import type { DocumentDetail } from '@/services/api/generated';

import { DocumentActionBar } from './DocumentActionBar';
import { DocumentHeading } from './DocumentHeading';
import { DocumentMenu, hasMenuActions } from './DocumentMenu';

const PANES = ['file', 'trail'] as const;

export function DocumentView({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSender = useCurrentPerson().id === document.senderId;
  const fileDisplay = useFileDisplay(document);
  const [pane, setPane] = useState<(typeof PANES)[number]>(isSender || !document.fileUrl ? 'trail' : 'file');

  return (
    <Screen
      title={t('documents.detail.title')}
      headerAction={hasMenuActions(document) ? <DocumentMenu document={document} /> : undefined}
      toolbar={
        <>
          <DocumentHeading document={document} />
          <SegmentedControl
            options={PANES.map((value) => ({ value, label: t(`documents.detail.${value}`) }))}
            value={pane}
            onChange={setPane}
          />
        </>
      }
    >
      <View style={styles.fill}>
        {/* The viewer stays mounted in the same native parent under the trail, so it keeps its page and zoom. */}
        <View aria-hidden={pane !== 'file'} collapsable={false} style={styles.fill}>
          <FileViewer document={document} fileDisplay={fileDisplay} />
        </View>
        {pane === 'trail' && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <RoutingTrail document={document} />
          </View>
        )}
      </View>
      <DocumentActionBar document={document} fileDisplay={fileDisplay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
