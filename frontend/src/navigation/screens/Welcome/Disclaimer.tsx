import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Caption, Checkbox } from '../../../components'
import { colors, radius, space } from '../../../theme'

interface Props {
  isAccepted: boolean
  isInvalid: boolean
  onChange: (isAccepted: boolean) => void
}

export function Disclaimer({ isAccepted, isInvalid, onChange }: Props): ReactElement {
  return (
    <View style={[styles.box, isInvalid && styles.invalid]}>
      <Caption tone="lightMuted">
        This automated coach does not replace medical, sports-medical or physiotherapy advice. You train at
        your own responsibility. If you are pregnant, have heart disease or feel unwell, ask a doctor first.
      </Caption>
      <Checkbox dark label="I accept the medical disclaimer" value={isAccepted} onChange={onChange} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.darkCard,
    backgroundColor: colors.darkCard,
  },
  invalid: { borderColor: colors.red },
})
