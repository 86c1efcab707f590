import { LONGEST_QUERY, prepareSearch } from '@coach/engine/library'
import { SearchBar } from '@rneui/themed'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, IconButton } from '../../../components'
import { useIsNarrow } from '../../../components/useIsNarrow'
import { colors, radius, type } from '../../../theme'

interface Props {
  value: string
  onChange: (text: string) => void
}

const MAGNIFIER = <Icon name="magnify" color={colors.muted} />

export function SearchField({ value, onChange }: Props): ReactElement {
  const isNarrow = useIsNarrow()
  const [isFocused, setFocused] = useState(false)
  return (
    <SearchBar
      aria-label="Search sessions"
      placeholder={isNarrow ? 'Try “400s”' : 'Try “45 min ride”'}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      onFocus={() => {
        setFocused(true)
        prepareSearch()
      }}
      onBlur={() => setFocused(false)}
      maxLength={LONGEST_QUERY}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      searchIcon={MAGNIFIER}
      clearIcon={
        value ? (
          <IconButton icon="close" label="Clear search" color={colors.muted} onPress={() => onChange('')} />
        ) : (
          false
        )
      }
      containerStyle={styles.bar}
      inputContainerStyle={[styles.field, isFocused && styles.focused]}
      inputStyle={styles.text}
      leftIconContainerStyle={styles.icon}
      rightIconContainerStyle={[styles.icon, styles.clear]}
    />
  )
}

const styles = StyleSheet.create({
  bar: { padding: 0, borderTopWidth: 0, borderBottomWidth: 0, backgroundColor: 'transparent' },
  field: {
    minHeight: 48,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brightGreen, boxShadow: `0 0 0 1px ${colors.brightGreen}` },
  text: {
    fontSize: type.body.fontSize,
    color: colors.text,
    minWidth: 0,
    minHeight: 46,
    marginLeft: 4,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { height: 44, marginVertical: 0 },
  clear: { marginRight: 0, paddingRight: 0 },
})
