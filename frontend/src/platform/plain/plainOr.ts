import { createElement } from 'react'
import type { ComponentType, ReactElement } from 'react'
import { ATTRIBUTES, attributesOf } from './attributes'
import type { Props } from './attributes'

const LANDMARKS = new Map<unknown, string>([
  ['banner', 'header'],
  ['main', 'main'],
  ['navigation', 'nav'],
])

/**
 * A view or a text that only shows something becomes a bare element, since react-native-web would also set it up for
 * gestures, measuring and focus. One that names any other prop gets the `full` component. Names decide and values
 * don't, so that a change of value never replaces the element.
 */
export function plainOr(full: unknown, baseClass: string): (props: Props) => ReactElement {
  return function Plain(props) {
    for (const name in props) if (!ATTRIBUTES.has(name)) return createElement(full as ComponentType, props)
    const tag = props.role === 'heading' ? `h${props['aria-level'] ?? 1}` : LANDMARKS.get(props.role)
    return createElement(tag ?? 'div', attributesOf(props, baseClass))
  }
}
