import { useWindowDimensions } from 'react-native'

const NARROW_BELOW = 344

/** True where seven touch targets and the page's margins don't fit side by side. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW
}
