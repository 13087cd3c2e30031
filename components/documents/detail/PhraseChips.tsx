import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { applyPhrase } from '@/utils/documents/phrases';

interface PhraseChipsProps {
  phrases: string[];
  comment: string;
  onChange: (comment: string) => void;
}

export function PhraseChips({ phrases, comment, onChange }: PhraseChipsProps): ReactElement {
  const { t } = useTranslation();
  const separator = t('documents.detail.phraseSeparator');
  return (
    <View style={styles.chips}>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          label={phrase}
          isSelected={phrase === comment}
          onPress={() => onChange(applyPhrase(comment, phrase, { phrases, separator }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
