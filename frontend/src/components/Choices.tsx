import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { space } from '../theme'
import { Chip } from './Chip'
import { ChoiceCard } from './ChoiceCard'
import type { IconName } from './Icon'
import { Labelled } from './Labelled'
import type { LabelProps } from './Labelled'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
}

interface GroupProps<Value> extends LabelProps {
  options: readonly Option<Value>[]
  layout?: 'chips' | 'cards' | 'scroll'
}

interface Behaviour<Value> {
  role: 'radio' | 'checkbox'
  isChosen: (value: Value) => boolean
  onPick: (value: Value) => void
}

function Group<Value>({
  options,
  layout = 'chips',
  role,
  isChosen,
  onPick,
  ...label
}: GroupProps<Value> & Behaviour<Value>) {
  const Item = layout === 'cards' ? ChoiceCard : Chip
  const items = (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label.label} style={styles[layout]}>
      {options.map(({ value, ...option }) => (
        <Item
          key={String(value)}
          {...option}
          role={role}
          selected={isChosen(value)}
          onPress={() => onPick(value)}
        />
      ))}
    </View>
  )
  return (
    <Labelled {...label}>
      {layout === 'scroll' ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {items}
        </ScrollView>
      ) : (
        items
      )}
    </Labelled>
  )
}

interface SingleProps<Value> extends GroupProps<Value> {
  value: NoInfer<Value> | null | undefined
  onChange: (value: NoInfer<Value>) => void
}

export function Choices<const Value>({ value, onChange, ...group }: SingleProps<Value>): ReactElement {
  return <Group {...group} role="radio" isChosen={(other) => other === value} onPick={onChange} />
}

interface MultiProps<Value> extends GroupProps<Value> {
  values: readonly Value[]
  onChange: (values: Value[]) => void
}

export function MultiChoices<Value>({ values, onChange, ...group }: MultiProps<Value>): ReactElement {
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value])
  return <Group {...group} role="checkbox" isChosen={(value) => values.includes(value)} onPick={toggle} />
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  scroll: { flexDirection: 'row', gap: space.sm },
  cards: { gap: space.sm },
})
