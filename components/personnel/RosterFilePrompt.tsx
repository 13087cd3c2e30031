import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  BottomBar,
  Button,
  Card,
  IconContainer,
  ListCard,
  ListRow,
  ScrollContent,
  Section,
  Typography,
} from '@/components/ui';
import { dividerInsets, spacing } from '@/constants/theme';
import { useRosterExport } from '@/hooks/personnel/useRosterMutations';

const REQUIREMENTS = [
  { key: 'columns', icon: 'list-outline' },
  { key: 'departments', icon: 'git-network-outline' },
  { key: 'order', icon: 'swap-vertical-outline' },
  { key: 'existingPeople', icon: 'shield-checkmark-outline' },
] as const;

interface RosterFilePromptProps {
  isReadingFile: boolean;
  onPickFile: () => void;
}

export function RosterFilePrompt({ isReadingFile, onPickFile }: RosterFilePromptProps): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useRosterExport();
  return (
    <>
      <ScrollContent>
        <Card style={styles.introduction}>
          <IconContainer icon="grid-outline" tone="success" />
          <Typography variant="titleMedium" isCentered>
            {t('personnel.prompt.title')}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" isCentered>
            {t('personnel.prompt.formats')}
          </Typography>
        </Card>
        <Section title={t('personnel.prompt.requirements')}>
          <ListCard dividerInset={dividerInsets.icon}>
            {REQUIREMENTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`personnel.prompt.${key}.title`)}
                subtitle={t(`personnel.prompt.${key}.description`)}
              />
            ))}
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            icon="download-outline"
            title={t('personnel.prompt.export.title')}
            subtitle={t('personnel.prompt.export.description')}
            trailing={isExporting && <ActivityIndicator aria-label={t('common.loading')} />}
            isDisabled={isExporting}
            onPress={exportFile}
          />
        </ListCard>
      </ScrollContent>
      <BottomBar hint={t('personnel.prompt.hint')}>
        <Button
          grow={1}
          icon="folder-open-outline"
          label={t('personnel.prompt.pickFile')}
          isLoading={isReadingFile}
          onPress={onPickFile}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});
