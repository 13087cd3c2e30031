import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { getSubtreePeople, type DepartmentNode } from '@/utils/directory/departmentTree';

import { DepartmentIndent } from './DepartmentIndent';

interface DepartmentHeaderRowProps {
  department: DepartmentNode;
  isExpanded: boolean;
  /** A control before the name. */
  leading?: ReactNode;
  onToggle: () => void;
}

export function DepartmentHeaderRow({
  department,
  isExpanded,
  leading,
  onToggle,
}: DepartmentHeaderRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={!leading && styles.inset}>
      {leading}
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <Row style={styles.label}>
          <DepartmentIndent depth={department.depth} />
          <Typography variant={department.depth === 0 ? 'body' : 'controlLabel'} isStrong>
            {department.name}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" style={styles.count}>
            {t('common.personCount', { count: getSubtreePeople(department).length })}
          </Typography>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { paddingLeft: spacing.xl },
  toggle: {
    flex: 1,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxl,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  count: { flexShrink: 0 },
});
