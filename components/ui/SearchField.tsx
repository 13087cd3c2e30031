import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextButton } from './TextButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function cancelSearch(): void {
    onChangeText('');
    Keyboard.dismiss();
  }

  return (
    <Row>
      <Row
        style={[
          styles.box,
          isFocused
            ? { backgroundColor: colors.surface, borderColor: colors.primary }
            : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
        ]}
      >
        <Icon name="search-outline" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        {value !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="close-circle" iconSize={20} label={t('common.clear')} onPress={() => onChangeText('')} />
          </View>
        )}
      </Row>
      {value !== '' && <TextButton label={t('common.cancel')} onPress={cancelSearch} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: 10,
    borderWidth: spacing.xxs,
    borderRadius: radii.control,
  },
  // Overlaps the box's border and padding, so that the box keeps its height.
  clearButton: { marginVertical: -spacing.xxs, marginRight: -spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
