import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Line, Svg } from 'react-native-svg'
import { Caption, Grow, Row } from '../../../components'
import { TightText } from '../../../components/TightText'
import { colors, space } from '../../../theme'

/** Gives the place in the picture of a point, from shares of the way across and of the way down. */
export type Place = (across: number, down: number) => { x: number; y: number }

const INSET = 9

interface Props {
  /** What the picture shows, for a screen reader. */
  label: string
  height: number
  /** Evenly spaced, from the top down and from left to right. */
  levels: string[]
  marks: string[]
  draw: (place: Place) => ReactNode
}

/** A picture with labelled axes. The labels are text of the app's own, so they follow the athlete's text size. */
export function Plot({ label, height, levels, marks, draw }: Props): ReactElement {
  const [width, setWidth] = useState(0)
  const place: Place = (across, down) => ({
    x: INSET + across * Math.max(0, width - 2 * INSET),
    y: INSET + down * (height - 2 * INSET),
  })
  return (
    <TightText>
      <Row accessible role="img" aria-label={label} gap={space.xs} style={styles.plot}>
        <View style={[styles.levels, { height }]}>
          {levels.map((level, index) => (
            <Caption key={index} style={styles.figure}>
              {level}
            </Caption>
          ))}
        </View>
        <Grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={height}>
            {levels.map((_, index) => {
              const { y } = place(0, index / (levels.length - 1))
              return <Line key={index} x1={0} x2="100%" y1={y} y2={y} stroke={colors.line} />
            })}
            {width > 0 && draw(place)}
          </Svg>
          <Row spread>
            {marks.map((mark, index) => (
              <Caption key={index}>{mark}</Caption>
            ))}
          </Row>
        </Grow>
      </Row>
    </TightText>
  )
}

export function pathThrough(points: { x: number; y: number }[]): string {
  return points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('')
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-start' },
  levels: { justifyContent: 'space-between', alignItems: 'flex-end' },
  figure: { fontVariant: ['tabular-nums'] },
})
