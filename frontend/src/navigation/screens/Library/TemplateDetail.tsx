import type { Listing } from '@coach/engine/advice'
import { brokenLimits, FAMILIES, findTemplate, minutesOf } from '@coach/engine/library'
import { isOwn } from '@coach/engine/own'
import type { Day, SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { fittedName, minutesRange, templateSteps } from '@coach/engine/workout'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import type { ScrollView } from 'react-native'
import {
  Button,
  Body,
  Grow,
  HeroCard,
  IconButton,
  ListRow,
  Notice,
  Card,
  Row,
  Screen,
  SPORT_NAMES,
  SportIcon,
  Tag,
  useChange,
  zoneWords,
} from '../../../components'
import { FitControl } from '../../../components/FitControl'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { TargetNotes } from '../../../components/TargetNotes'
import { useAthlete } from '../../../store/hooks'
import { colors } from '../../../theme'
import { OwnActions } from '../Own/OwnActions'
import { StartButton } from '../Player/StartButton'
import { About } from '../Session/About'
import { AddSheet } from './AddSheet'
import { Facts } from './Facts'
import { EasierHarder, Levels } from './Levels'
import { useSuited } from './useSuited'
import { sizeWords } from './words'
import { ZoneTimes } from './ZoneTimes'

interface Props extends Listing {
  date?: Day
  /** What is typed for the minutes can't be read. */
  isUnreadable?: boolean
  /** Shows a session on this page: as written, or fitted to `minutes`. */
  onShow: (template: SessionTemplate, minutes?: number, isUnreadable?: boolean) => void
  /** Shows another level, in the time that the athlete has. */
  onLevel: (template: SessionTemplate) => void
  onOpen: (template: SessionTemplate) => void
}

export function TemplateDetail({
  date,
  isUnreadable,
  onShow,
  onLevel,
  onOpen,
  ...listing
}: Props): ReactElement {
  const { template, minutes, distanceM } = listing
  const state = useAthlete()
  const suited = useSuited()
  const change = useChange()
  const scrollRef = useRef<ScrollView>(null)
  const [isAdding, setAdding] = useState(false)

  const { profile } = state
  const { sport, zone, family, familyName } = template
  const { least, natural, most } = minutesRange(template, profile)
  const fits = distanceM !== undefined || (minutes >= least && minutes <= most)
  const shownMinutes = fits ? minutes : natural
  const shown = { template, minutes: shownMinutes, distanceM }
  const steps = templateSteps(state, template, shownMinutes, distanceM)
  const pastLimits = brokenLimits({ ...template, steps }, profile)
  const levelCount = FAMILIES.get(family)?.length ?? 1
  const run = template.followedBy ? findTemplate(template.followedBy) : undefined

  const isFavourite = profile.favourites.includes(family)
  const toggleFavourite = () =>
    isFavourite
      ? change('favouriteRemoved', { familyId: family }, `Removed from favourites: ${familyName}`)
      : change('favouriteAdded', { familyId: family }, `Added to favourites: ${familyName}`)
  const showFromTop = (other: SessionTemplate, otherMinutes?: number) => {
    onShow(other, otherMinutes)
    scrollRef.current?.scrollTo({ y: 0 })
  }
  const footer = (
    <Row>
      {!isOwn(template) && (
        <IconButton
          tinted
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? colors.red : colors.green}
          label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={toggleFavourite}
        />
      )}
      <Grow>
        <Button
          icon="calendar-plus"
          title="Add to a day"
          disabled={!fits || isUnreadable}
          onPress={() => setAdding(true)}
        />
      </Grow>
    </Row>
  )

  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <HeroCard
        sport={sport}
        eyebrow={SPORT_NAMES[sport] + (levelCount > 1 ? ` · Level ${template.level} of ${levelCount}` : '')}
        title={fittedName(template, profile, shownMinutes)}
        detail={`${sizeWords(shown, profile)} · ${zoneWords(zone, sport)}`}
        action={<StartButton {...shown} />}
      >
        {suited.has(template) && (
          <Row>
            <Tag kind="success" label="Suits you this week" />
          </Row>
        )}
      </HeroCard>
      <Card>
        <Body>{template.purpose}</Body>
        <ProfileBars steps={steps} sport={sport} height={72} />
        <ZoneTimes steps={steps} sport={sport} />
        <EasierHarder template={template} onShow={onLevel} />
      </Card>
      <Card>
        <FitControl
          key={template.id}
          template={template}
          minutes={minutes}
          onChange={(...typed) => onShow(template, ...typed)}
          onPick={showFromTop}
        />
      </Card>
      {pastLimits.length > 0 && (
        <Notice kind="warning" title="For you, this is outside the usual limits">
          {pastLimits.join('\n')}
        </Notice>
      )}
      <Card title="Steps">
        <StepList steps={steps} sport={sport} />
        <TargetNotes template={template} />
      </Card>
      {run && (
        <Card flush title="Straight afterwards">
          <ListRow
            title={run.name}
            detail={formatMinutes(minutesOf(run, profile))}
            left={<SportIcon sport="run" />}
            onPress={() => onOpen(run)}
          />
        </Card>
      )}
      <OwnActions template={template} minutes={shownMinutes} date={date} />
      <About template={template} withoutPurpose />
      {!isOwn(template) && <Facts template={template} />}
      <Levels template={template} suited={suited} onShow={showFromTop} />
      {isAdding && <AddSheet {...shown} date={date} onClose={() => setAdding(false)} />}
    </Screen>
  )
}
