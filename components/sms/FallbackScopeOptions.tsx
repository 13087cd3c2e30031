import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, RadioRow, Section, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SmsFallbackScope } from '@/services/api/generated';

const SCOPES: SmsFallbackScope[] = ['urgent', 'all', 'off'];

interface FallbackScopeOptionsProps {
  value?: SmsFallbackScope | null;
  onChange: (scope: SmsFallbackScope) => void;
}

export function FallbackScopeOptions({ value, onChange }: FallbackScopeOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sms.fallback.title')}>
      <ListCard>
        {SCOPES.map((scope) => (
          <RadioRow
            key={scope}
            title={t(`sms.fallback.${scope}.label`)}
            subtitle={t(`sms.fallback.${scope}.description`)}
            isSelected={scope === value}
            onPress={() => onChange(scope)}
          />
        ))}
      </ListCard>
      <Typography variant="caption" color="textSecondary" style={styles.hint}>
        {t('sms.fallback.hint')}
      </Typography>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md },
});
