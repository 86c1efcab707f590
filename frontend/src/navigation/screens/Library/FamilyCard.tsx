import type { FamilyListing, Listing } from '@coach/engine/advice'
import { FAMILIES } from '@coach/engine/library'
import type { SessionTemplate } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Caption, Grow, Icon, ListRow, Row, SportIcon, Tappable, ZoneTag } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { useAthlete } from '../../../store/hooks'
import { colors, radius, shadow, space, TOUCH_SIZE } from '../../../theme'
import { LevelRow } from './LevelRow'
import { sizeWords } from './words'

interface Props extends FamilyListing {
  suited: ReadonlySet<SessionTemplate>
  isFavourite: boolean
  isExpanded: boolean
  onToggle: (family: string) => void
  onOpen: (listing: Listing) => void
}

function levelsLine(levels: Listing[], family: string): string {
  const all = FAMILIES.get(family)?.length ?? levels.length
  const minutes = levels.map((level) => level.minutes)
  const [least, most] = [Math.min(...minutes), Math.max(...minutes)]
  const count = levels.length === all ? `${all} levels` : `${levels.length} of ${all} levels`
  return `${count} · ${least === most ? least : `${least}–${most}`} min`
}

export function FamilyCard({
  lead,
  levels,
  suited,
  isFavourite,
  isExpanded,
  onToggle,
  onOpen,
}: Props): ReactElement {
  const { name, family, familyName, sport, zone, steps } = lead.template
  const { profile } = useAthlete()
  const line = levelsLine(levels, family)
  return (
    <View testID="family" style={styles.card}>
      <View style={styles.clip}>
        <ListRow title={name} left={<SportIcon sport={sport} />} onPress={() => onOpen(lead)}>
          <Row wrap style={styles.facts}>
            <Caption>{sizeWords(lead, profile)}</Caption>
            <ZoneTag zone={zone} sport={sport} />
            {isFavourite && (
              <View role="img" aria-label="Favourite">
                <Icon name="heart" size={14} color={colors.red} />
              </View>
            )}
          </Row>
          <ProfileBars decorative steps={steps} sport={sport} height={26} />
        </ListRow>
        {levels.length > 1 && (
          <Tappable
            aria-label={`${familyName}: ${line}`}
            aria-expanded={isExpanded}
            onPress={() => onToggle(family)}
            feedback="tint"
            style={styles.toggle}
          >
            <Grow>
              <Caption bold tone="green">
                {line}
              </Caption>
            </Grow>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.green} />
          </Tappable>
        )}
        {isExpanded &&
          levels.length > 1 &&
          levels.map((level) => (
            <LevelRow
              key={level.template.id}
              {...level}
              isSuited={suited.has(level.template)}
              onPress={() => onOpen(level)}
            />
          ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...shadow, marginBottom: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  clip: { borderRadius: radius.card, overflow: 'hidden' },
  facts: { marginBottom: 2 },
  toggle: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 68,
    paddingRight: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
})
