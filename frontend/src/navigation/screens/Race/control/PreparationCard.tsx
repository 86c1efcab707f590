import type { Preparation } from '@coach/engine/outlook'
import { capitalised } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Body, Caption, Card, Grow, Notice, ProgressBar, Row, SportIcon, Tag } from '../../../../components'
import { space } from '../../../../theme'

export function PreparationCard({ preparation }: { preparation: Preparation }): ReactElement {
  const { isEnough, sessions, warning } = preparation
  return (
    <Card
      title="Preparation"
      action={<Tag label={isEnough ? 'On course' : 'Falls short'} kind={isEnough ? 'success' : 'warning'} />}
    >
      {sessions.map(({ sport, name, amount, next, share }) => (
        <Row key={sport} gap={space.md}>
          <SportIcon sport={sport} size={36} />
          <Grow gap={space.xs}>
            <Row wrap spread gap={space.xs}>
              <Body>{name}</Body>
              <Body bold>{capitalised(amount)}</Body>
            </Row>
            <ProgressBar value={share} label={name} />
            {next ? <Caption>{capitalised(next)}</Caption> : null}
          </Grow>
        </Row>
      ))}
      {warning ? <Notice kind="warning">{warning}</Notice> : null}
    </Card>
  )
}
