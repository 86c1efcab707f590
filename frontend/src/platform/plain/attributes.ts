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

/** The answer for one list of styles, and the ways to the lists that go on from it. */
interface Known {
  compiled?: ReturnType<typeof compile>
  byObject?: WeakMap<object, Known>
  /** For a style that is made anew at each render, as all of RNEUI's are. */
  byText?: Map<string, Known>
}
const known: Known = {}
const MOST_TEXTS = 500

function lookUpText(from: Known, text: string): Known {
  if (!from.byText || from.byText.size > MOST_TEXTS) from.byText = new Map()
  let next = from.byText.get(text)
  if (!next) from.byText.set(text, (next = {}))
  return next
}

function lookUp(from: Known, style: unknown): Known {
  if (!style) return from
  if (Array.isArray(style)) return style.reduce<Known>(lookUp, from)
  from.byObject ??= new WeakMap()
  let next = from.byObject.get(style)
  if (!next) from.byObject.set(style, (next = lookUpText(from, JSON.stringify(style))))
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
