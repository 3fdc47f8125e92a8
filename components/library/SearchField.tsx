import debounce from 'lodash.debounce';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { borderWidths, radii, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const DEBOUNCE_MS = 80;

/** `onSearch` must keep its identity between renders. */
export function SearchField({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const colors = useColors();
  const [text, setText] = useState('');
  const [debouncedSearch] = useState(() => debounce(onSearch, DEBOUNCE_MS));
  useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

  function handleChange(nextText: string): void {
    setText(nextText);
    debouncedSearch(nextText.trim());
  }

  return (
    <Searchbar
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      placeholder="Titles and folders"
      accessibilityLabel="Search videos"
      clearAccessibilityLabel="Clear search"
      placeholderTextColor={colors.textMuted}
      value={text}
      onChangeText={handleChange}
      inputStyle={styles.input}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    height: 50,
    marginRight: 10,
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  input: {
    minHeight: 0,
    paddingLeft: 0,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    outlineWidth: 0,
  },
});
