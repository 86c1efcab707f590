import { StyleSheet } from 'react-native'
import './plain.css'

export type Props = Record<string, unknown>

const ARIA = 'busy checked expanded hidden label level live pressed selected valuemax valuemin valuenow'

/** Each prop that a plain element understands, and its attribute. Null where the web has no use for one. */
export const ATTRIBUTES = new Map<string, string | null>([
  ['children', 'children'],
  ['role', 'role'],
  ['testID', 'data-testid'],
  ['style', null],
  ['pointerEvents', 'data-pointer'],
  ['accessible', null],
  ['collapsable', null],
  ['allowFontScaling', null],
  ['maxFontSizeMultiplier', null],
  ['freezeOnBlur', null],
  ['shouldFreeze', null],
  ...ARIA.split(' ').map((name) => [`aria-${name}`, `aria-${name}`] as const),
])

// On the web, `StyleSheet` is also the function that turns styles into class names and an inline rest.
const compile = StyleSheet as unknown as (styles: unknown[]) => [string, object | null]

/** The answer for one list of styles, and the way to the lists that go on from it. */
interface Known {
  compiled?: ReturnType<typeof compile>
  after?: WeakMap<object, Known>
}
const known: Known = {}

function lookUp(from: Known, style: unknown): Known {
  if (!style) return from
  if (Array.isArray(style)) return style.reduce<Known>(lookUp, from)
  from.after ??= new WeakMap()
  let next = from.after.get(style)
  if (!next) from.after.set(style, (next = {}))
  return next
}

export function attributesOf(props: Props, baseClasses: string): Props {
  const [classes, inline] = (lookUp(known, props.style).compiled ??= compile([props.style]))
  const attributes: Props = { className: `${baseClasses} ${classes}`, style: inline }
  if (props.pointerEvents) attributes.className += ' plain-pointer'
  for (const name in props) {
    const attribute = ATTRIBUTES.get(name)
    if (attribute) attributes[attribute] = props[name]
  }
  return attributes
}
