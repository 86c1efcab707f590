/** For a long list of cards: it draws the screen in sight, and one on each side. */
export const LIST_WINDOW = {
  initialNumToRender: 5,
  maxToRenderPerBatch: 5,
  windowSize: 3,
  // At the default, so small a window hurries with nothing to add, and a quick scroll then stalls at its end.
  onEndReachedThreshold: 0.5,
  onStartReachedThreshold: 0.5,
} as const
