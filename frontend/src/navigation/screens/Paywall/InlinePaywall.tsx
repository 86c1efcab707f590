import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Caption, Grow, Icon, Card, Row, Stack, Tag, Title } from '../../../components'
import { colors, space } from '../../../theme'
import { PREMIUM_FEATURES } from './features'
import type { PremiumFeature } from './features'
import { Offers } from './Offers'

/** What premium brings, the feature asked for first, and the way to get it. */
export function InlinePaywall({ feature }: { feature: PremiumFeature }): ReactElement {
  const asked = PREMIUM_FEATURES[feature]
  const features = [asked, ...Object.values(PREMIUM_FEATURES).filter((other) => other !== asked)]
  return (
    <Card>
      <Stack gap={space.lg} testID="paywall">
        <Stack gap={space.sm} style={styles.top}>
          <Tag kind="success" label="Premium" />
          <Title>{asked.headline}</Title>
        </Stack>
        {features.map(({ icon, name, detail }) => (
          <Row key={name} gap={space.md} style={styles.top}>
            <Icon name={icon} size={24} color={colors.green} />
            <Grow gap={2}>
              <Body bold>{name}</Body>
              <Caption>{detail}</Caption>
            </Grow>
          </Row>
        ))}
        <Offers />
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
})
