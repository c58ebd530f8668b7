import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  createThemedStyles,
  radius,
  spacing,
  typography,
  useIsLargeText,
  useTheme,
} from '@/lib/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, placeholder, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { ...typography.input, flex: 1, minWidth: 0, minHeight: 46, color: colors.text },
}));
