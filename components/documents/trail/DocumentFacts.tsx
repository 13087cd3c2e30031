import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, SectionHeader, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { DocumentDetail } from '@/services/api/generated';
import { copyText } from '@/services/clipboard';
import { formatFileSize, joinDetails } from '@/utils/text';

export function DocumentFacts({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { previousDocumentId, nextDocumentId, referenceNumber, fileName, sizeBytes } = document;
  const openDocument = (documentId: string): void =>
    navigation.dispatch(StackActions.push('DocumentDetail', { documentId }));

  return (
    <>
      <SectionHeader title={t('documents.facts.heading')} />
      <ListCard>
        {previousDocumentId && (
          <ListRow
            icon="time-outline"
            title={t('documents.facts.previous')}
            onPress={() => openDocument(previousDocumentId)}
          />
        )}
        {nextDocumentId && (
          <ListRow
            icon="refresh-outline"
            title={t('documents.facts.next')}
            onPress={() => openDocument(nextDocumentId)}
          />
        )}
        <Fact label={t('documents.form.titleLabel')} value={document.title} />
        {referenceNumber !== '' && <Fact label={t('documents.facts.referenceNumber')} value={referenceNumber} />}
        {sizeBytes !== null && (
          <Fact label={t('documents.facts.file')} value={joinDetails(fileName, formatFileSize(sizeBytes))} />
        )}
        {!document.purgedAt && (
          <ListRow
            title={t('documents.facts.copyId')}
            titleColor="primaryText"
            subtitle={t('documents.facts.copyIdHint')}
            hasChevron={false}
            onPress={() => copyText(document.id, t('documents.facts.idCopied'))}
          />
        )}
      </ListCard>
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="controlLabel" selectable>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: spacing.xl, paddingVertical: 10 },
});
