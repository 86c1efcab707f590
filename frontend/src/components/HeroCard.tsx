import type { Sport } from '@coach/engine/records'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, CONTENT_WIDTH, radius, shadow, space } from '../theme'
import { Action } from './Action'
import type { Offer } from './Action'
import { NextFrame } from './NextFrame'
import { Scene, sceneFrame } from './Scene'
import { Body, Caption, Title } from './Text'
import { unbroken } from './unbroken'
import { useIsNarrow } from './useIsNarrow'

/** The least height, as a share of the width, at which the picture shows its athlete whole. */
const LOWEST_SHARE = 0.37

interface Props {
  sport: Sport
  eyebrow: string
  title: string
  detail?: string
  action?: Offer
  children?: ReactNode
}

export function HeroCard({ sport, eyebrow, title, detail, action, children }: Props): ReactElement {
  const isNarrow = useIsNarrow()
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 2 * space.lg
  return (
    <View style={[styles.card, { minHeight: width * LOWEST_SHARE }]}>
      <NextFrame>
        <Scene sport={sport} />
      </NextFrame>
      <View style={styles.words}>
        <Caption bold tone="light" style={styles.eyebrow}>
          {eyebrow}
        </Caption>
        <Title tone="light" numberOfLines={isNarrow ? 4 : 3}>
          {unbroken(title)}
        </Title>
        {detail ? <Body tone="light">{isNarrow ? detail.replace(' · ', '\n') : detail}</Body> : null}
        {children}
      </View>
      {action && <Action kind="onDark" compact {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...sceneFrame,
    ...shadow,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.dark,
  },
  words: { maxWidth: '68%', marginRight: 100, gap: space.xs },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.8 },
})
