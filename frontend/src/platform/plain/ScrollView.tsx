import { useImperativeHandle, useRef } from 'react'
import type { ReactElement, Ref, UIEvent } from 'react'
import { ScrollView as FullScrollView } from 'react-native'
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native'
import { attributesOf } from './attributes'

type Props = ScrollViewProps & { ref?: Ref<Pick<FullScrollView, 'scrollTo'>> }

/** The last three have no effect in a browser. */
const KNOWN = new Set<string>([
  'children',
  'contentContainerStyle',
  'onScroll',
  'ref',
  'tabIndex',
  'keyboardShouldPersistTaps',
  'refreshControl',
  'scrollEventThrottle',
] satisfies (keyof Props)[])

function eventOf({ currentTarget: box }: UIEvent): NativeSyntheticEvent<NativeScrollEvent> {
  const nativeEvent = {
    contentOffset: { x: box.scrollLeft, y: box.scrollTop },
    contentSize: { width: box.scrollWidth, height: box.scrollHeight },
    layoutMeasurement: { width: box.clientWidth, height: box.clientHeight },
  }
  return { nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>
}

function PlainScrollView({ children, contentContainerStyle, onScroll, ref, tabIndex }: Props): ReactElement {
  const box = useRef<HTMLDivElement>(null)
  useImperativeHandle(
    ref,
    () => ({
      scrollTo(to) {
        const { y, animated = true } = typeof to === 'object' ? to : { y: to }
        box.current?.scroll({ top: y, behavior: animated ? 'smooth' : 'auto' })
      },
    }),
    [],
  )
  return (
    <div
      ref={box}
      className="plain-view plain-scroll"
      tabIndex={tabIndex}
      onScroll={onScroll && ((event) => onScroll(eventOf(event)))}
    >
      <div {...attributesOf({ style: contentContainerStyle, children }, 'plain-view')} />
    </div>
  )
}

/** A simple upright scroll view becomes a bare element, as a view does. Its ref can only `scrollTo`. */
export default function ScrollView(props: Props): ReactElement {
  const isPlain = Object.keys(props).every((name) => KNOWN.has(name))
  return isPlain ? <PlainScrollView {...props} /> : <FullScrollView {...(props as ScrollViewProps)} />
}
