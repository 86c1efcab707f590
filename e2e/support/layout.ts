// These functions run in the page.

/** Enlarges text as a phone's own setting does, up to each text's limit. A browser ignores both. */
export function enlargeText(scale: number) {
  type Fiber = {
    return: Fiber | null
    memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number }
  }
  const limitOf = (fiber: Fiber | null): number => {
    if (!fiber) return scale
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? limitOf(fiber.return))
  }
  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir="auto"], [dir="auto"] span, input, textarea, select):not([data-enlarged])',
  )
  const sizes = [...texts].map((node) => {
    const fiber = Object.entries(node).find(([key]) => key.startsWith('__reactFiber'))![1]
    const { fontSize, lineHeight } = getComputedStyle(node)
    return { node, fontSize, lineHeight, by: Math.min(scale, limitOf(fiber)) }
  })
  for (const { node, fontSize, lineHeight, by } of sizes) {
    node.dataset.enlarged = ''
    node.style.fontSize = `calc(${fontSize} * ${by})`
    node.style.lineHeight = `calc(${lineHeight} * ${by})`
  }
}

/** Text and controls that reach past the window's sides, lie under a picture, overlap, or break inside a word. */
export function layoutFaults() {
  const LONGEST_WORD = 12
  const root = document.querySelector('[role="dialog"]') ?? document
  const shown = (selector: string) =>
    [...root.querySelectorAll(selector)].filter((node) => node.checkVisibility())
  const scrollerOf = (node: Element | null, axis: 'overflowX' | 'overflowY'): Element | null =>
    node && (getComputedStyle(node)[axis] === 'auto' ? node : scrollerOf(node.parentElement, axis))

  const overflowing = shown('[dir="auto"], input, select, button').filter((node) => {
    const { left, right, width } = node.getBoundingClientRect()
    return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollerOf(node, 'overflowX')
  })
  const buried = shown('[dir="auto"]').filter((node) => {
    const { left, top, width, height } = node.getBoundingClientRect()
    const stack = document.elementsFromPoint(left + width / 2, top + height / 2)
    return stack.includes(node) && stack[0] instanceof SVGElement
  })

  const words = shown('[dir="auto"]:not(textarea), [dir="auto"] span').flatMap((node) => {
    const scroller = scrollerOf(node, 'overflowY')
    const frame = node.getBoundingClientRect()
    return [...node.childNodes]
      .filter((child) => child instanceof Text)
      .flatMap((child) =>
        [...child.data.matchAll(/[\p{L}\d:]+/gu)].map(({ 0: text, index }) => {
          const range = new Range()
          range.setStart(child, index)
          range.setEnd(child, index + text.length)
          const lines = new Set([...range.getClientRects()].map(({ top }) => top)).size
          return { node, scroller, text, lines, box: range.getClientRects()[0] ?? new DOMRect() }
        }),
      )
      .filter(({ box }) => box.top < frame.bottom - 2 && box.right <= frame.right + 1)
  })
  const broken = words.filter(({ text, lines }) => lines > 1 && text.length <= LONGEST_WORD)
  const cross = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3
  const overlapping = words.filter((word) =>
    words.some(
      ({ node, scroller, box }) => node !== word.node && scroller === word.scroller && cross(box, word.box),
    ),
  )

  return [
    ...overflowing.map((node) => `overflows: ${node.textContent}`),
    ...buried.map((node) => `under a picture: ${node.textContent}`),
    ...broken.map(({ text }) => `breaks inside a word: ${text}`),
    ...overlapping.map(({ text }) => `overlaps other text: ${text}`),
  ]
}
