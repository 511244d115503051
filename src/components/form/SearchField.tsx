import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { sizes, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldStyles } from './Field';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const filledBox = {
    minHeight: sizes.touchTarget + 2,
    paddingRight: 0,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  };
  return (
    <View style={[styles.box, filledBox]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

type DebouncedSearchFieldProps = { label: string; onSearch: (text: string) => void };

/** Holds its own text and reports it after a pause, so that a keystroke re-renders no list. */
export function DebouncedSearchField({ label, onSearch }: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  useEffect(() => onSearch(searchText), [onSearch, searchText]);
  return <SearchField label={label} value={text} onChangeText={setText} />;
}
