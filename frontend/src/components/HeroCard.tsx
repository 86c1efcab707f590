import type { Sport } from '@coach/engine/records'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, CONTENT_WIDTH, radius, shadow, space } from '../theme'
import { Button } from './Button'
import type { ButtonAction } from './Button'
import { Scene } from './Scene'
import { Body, Caption, Title } from './Text'
import { TightText } from './TightText'
import { keepSetsTogether } from './keepSetsTogether'
import { useIsNarrow } from './useIsNarrow'

/** The least height, as a share of the width, at which the picture shows its athlete whole. */
const LOWEST_SHARE = 0.37
const LONGEST_LINE = 26

interface Props {
  sport: Sport
  eyebrow: string
  title: string
  detail?: string
  /** Its one button, or a component that draws one. */
  action?: ButtonAction | ReactElement
  children?: ReactNode
}

export function HeroCard({ sport, eyebrow, title, detail, action, children }: Props): ReactElement {
  const isNarrow = useIsNarrow()
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 2 * space.lg
  return (
    <TightText>
      <View style={[styles.card, { minHeight: width * LOWEST_SHARE }]}>
        <Scene sport={sport} />
        <View>
          <Caption bold tone="light" style={styles.eyebrow}>
            {eyebrow}
          </Caption>
          <View style={styles.words}>
            <Title tone="light" numberOfLines={isNarrow ? 4 : 3}>
              {isNarrow ? title : keepSetsTogether(title)}
            </Title>
            {detail ? (
              <Body tone="light">
                {keepSetsTogether(
                  isNarrow || detail.length > LONGEST_LINE ? detail.replace(' · ', '\n') : detail,
                )}
              </Body>
            ) : null}
            {children}
          </View>
        </View>
        {action && 'title' in action ? <Button kind="onDark" compact {...action} /> : action}
      </View>
    </TightText>
  )
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    ...shadow,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.dark,
  },
  words: { maxWidth: '68%', marginRight: 100, gap: space.xs },
  eyebrow: { marginBottom: space.xs, textTransform: 'uppercase', letterSpacing: 0.8 },
})
