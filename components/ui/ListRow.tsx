import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorToken } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorToken;
  isTitleStrong?: boolean;
  maxTitleLines?: number;
  /** Follows the title on its line. */
  badge?: ReactNode;
  subtitle?: ReactNode;
  subtitleColor?: ColorToken;
  icon?: Glyph;
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They are outside its pressable area, so a screen reader reaches them. */
  actions?: ReactNode;
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  isTitleStrong,
  maxTitleLines,
  badge,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  value,
  trailing,
  actions,
  selection,
  onPress,
  hasChevron = Boolean(onPress && !actions && !selection),
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color="primaryText" />}
      {leading}
      <View style={[styles.text, Boolean(value) && styles.textBeforeValue]}>
        <Row gap={spacing.sm}>
          <Typography
            color={isDisabled ? 'textSecondary' : titleColor}
            isStrong={isTitleStrong}
            numberOfLines={maxTitleLines}
          >
            {title}
          </Typography>
          {badge}
        </Row>
        {Boolean(subtitle) && (
          <Typography variant="bodySmall" color={subtitleColor}>
            {subtitle}
          </Typography>
        )}
      </View>
      {Boolean(value) && (
        <Typography variant="controlLabel" color="textSecondary" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={16} />
        </View>
      )}
    </>
  );
  const contentStyle = [styles.content, Boolean(actions) && styles.contentBeforeActions];
  return (
    <Row gap={0}>
      {onPress ? (
        <Touchable
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(actions) && <Row style={styles.actions}>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
  },
  contentBeforeActions: { paddingRight: spacing.md },
  text: { flex: 1 },
  textBeforeValue: { minWidth: 88 },
  value: { maxWidth: '62%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm },
  actions: { paddingRight: spacing.lg },
});
