import type { Listing } from '@coach/engine/advice'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Caption, Icon, ListRow, Row, Tag } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { colors, radius } from '../../../theme'
import { levelName } from './words'

interface Props extends Listing {
  isSuited: boolean
  isOpen?: boolean
  onPress: () => void
}

export function LevelRow({ template, minutes, isSuited, isOpen, onPress }: Props): ReactElement {
  const badge = (
    <View style={[styles.badge, isOpen && styles.open]}>
      <Body bold tone={isOpen ? 'light' : 'green'}>
        {template.level}
      </Body>
    </View>
  )
  return (
    <ListRow
      title={levelName(template)}
      left={badge}
      right={isOpen ? <Icon name="check" color={colors.green} /> : undefined}
      onPress={onPress}
    >
      <Row wrap>
        <Caption>{formatMinutes(minutes)}</Caption>
        {isSuited && <Tag kind="success" label="Suits you" />}
      </Row>
      <ProfileBars decorative steps={template.steps} sport={template.sport} height={20} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    marginHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.greenTint,
  },
  open: { backgroundColor: colors.green },
})
