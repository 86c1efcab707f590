import { screen } from '@testing-library/react-native/pure'
import type { ReactTestInstance as Node } from 'react-test-renderer'

/** React Native turns `aria-label` into a name for views, texts and inputs, but not for these. */
const NEEDS_ACCESSIBILITY_LABEL = /Switch$|Picker$|^ActivityIndicator$/
const ROLES_WITH_A_NAME = ['img', 'progressbar']

const isNative = (node: Node) => typeof node.type === 'string'
const isHidden = ({ props }: Node) =>
  props['aria-hidden'] || props.importantForAccessibility === 'no-hide-descendants'
const tidy = (text: string) => text.replace(/\s+/g, ' ').trim()

/** The native views under `node`, less those that a screen reader skips. */
function viewsIn(node: Node): Node[] {
  if (isNative(node) && isHidden(node)) return []
  const inside = node.children.flatMap((child) => (typeof child === 'string' ? [] : viewsIn(child)))
  return isNative(node) ? [node, ...inside] : inside
}

function textIn(node: Node | string): string {
  if (typeof node === 'string') return node
  if (isNative(node) && isHidden(node)) return ''
  return node.children.map(textIn).join(node.type === 'Text' ? '' : ' ')
}

/** What is on show: an open sheet alone, or else the screen in front. */
export function viewsOnShow(): Node[] {
  const views = viewsIn(screen.UNSAFE_root)
  const sheet = views.findLast(({ type }) => type === 'Modal')
  return sheet ? viewsIn(sheet) : views
}

export const textsOnShow = () =>
  viewsOnShow()
    .filter(({ type }) => type === 'Text')
    .map((node) => tidy(textIn(node)))

export function nameOf(node: Node): string {
  const { accessibilityLabel, 'aria-label': ariaLabel } = node.props
  if (NEEDS_ACCESSIBILITY_LABEL.test(node.type)) return accessibilityLabel ?? ''
  return tidy(ariaLabel ?? accessibilityLabel ?? (node.type === 'TextInput' ? '' : textIn(node)))
}

export function isControl({ type, props }: Node): boolean {
  if (type === 'TextInput' || NEEDS_ACCESSIBILITY_LABEL.test(type)) return true
  return props.accessible !== false && Boolean(props.onClick)
}

/** Controls and pictures on show that a screen reader gets no name for, or can't get to. */
export function accessFaults(): string[] {
  return viewsOnShow().flatMap((node) => {
    const { accessible, role } = node.props
    const needsName = isControl(node) || ROLES_WITH_A_NAME.includes(role)
    if (needsName && !nameOf(node)) return `no name: the ${role ?? node.type} near "${nearbyText(node)}"`
    if (ROLES_WITH_A_NAME.includes(role) && !accessible) return `not \`accessible\`: "${nameOf(node)}"`
    // VoiceOver reads an accessible view as one thing, and offers nothing inside it. A busy button is that thing.
    const isInside = (other: Node) => other !== node && isControl(other) && other.type !== 'ActivityIndicator'
    const buried = accessible && !node.type.endsWith('Picker') ? viewsIn(node).filter(isInside) : []
    return buried.map((other) => `out of reach: "${nameOf(other)}" inside "${nameOf(node)}"`)
  })
}

function nearbyText(node: Node): string {
  return tidy(textIn(node)).slice(0, 80) || (node.parent ? nearbyText(node.parent) : '')
}
