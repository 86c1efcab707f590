import { formatDate } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Caption, Field, ListRow, Notice, Sheet } from '../../../../components'
import type { IconName } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { FIGURES, figureText, readFigure } from './figures'
import type { FigureName } from './figures'
import { useSaveProfile } from './useSaveProfile'

type ByName<Value> = Partial<Record<FigureName, Value>>

interface Props {
  icon: IconName
  title: string
  names: FigureName[]
  /** The row's detail while none of the figures is known. */
  whenUnknown: string
  /** The day of a figure that goes out of date. */
  asOf?: Day | null
  note?: string
}

/** A row that opens typed figures of the profile. One that was not touched is not saved, so it can't drift by rounding. */
export function FiguresRow({ icon, title, names, whenUnknown, asOf, note }: Props): ReactElement {
  const { profile } = useAthlete()
  const saveProfile = useSaveProfile()
  const [isOpen, setOpen] = useState(false)
  // Kept while the sheet is closed, so that a stray tap loses nothing.
  const [typed, setTyped] = useState<ByName<string>>({})
  const [errors, setErrors] = useState<ByName<string> & { form?: string }>({})

  function save() {
    const values: ByName<number | null> = {}
    const found: ByName<string> = {}
    for (const name of names) {
      const read = typed[name] === undefined ? null : readFigure(name, typed[name], profile)
      if (read?.ok) values[name] = read.value
      else if (read) found[name] = read.message
    }
    setErrors(found)
    if (Object.keys(found).length > 0) return
    if (Object.keys(values).length > 0) {
      const result = saveProfile(values)
      if (!result.ok) return setErrors({ form: result.message })
    }
    setTyped({})
    setOpen(false)
  }

  const known = names
    .map((name) => figureText(name, profile))
    .filter(Boolean)
    .join(' · ')
  const detail = known && asOf ? `${known}, as of ${formatDate(asOf)}` : known
  return (
    <>
      <ListRow icon={icon} title={title} detail={detail || whenUnknown} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setOpen(false)}
        footer={<Button title="Save" onPress={save} />}
      >
        {names.map((name) => {
          const { label, hint, keypad, example, format } = FIGURES[name]
          return (
            <Field
              key={name}
              {...{ label, hint, keypad }}
              placeholder={`Such as ${format(example, profile)}`}
              value={typed[name] ?? figureText(name, profile)}
              selectTextOnFocus
              error={errors[name]}
              onChangeText={(text) => setTyped({ ...typed, [name]: text })}
              onSubmitEditing={save}
            />
          )
        })}
        {note && <Caption>{note}</Caption>}
        {errors.form && <Notice kind="error">{errors.form}</Notice>}
      </Sheet>
    </>
  )
}
