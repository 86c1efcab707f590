import { Component } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../theme'
import { EmptyState } from './EmptyState'

interface Props {
  children: ReactNode
  onError: (error: Error) => void
}

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Your plan and your saved changes are safe."
          action={{ title: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    )
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
})
