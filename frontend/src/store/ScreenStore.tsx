import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { Provider } from 'react-redux'
import { useRuntime } from './context'

const CATCH_UP_MS = 500

/** A screen that is out of sight hears of a change a moment later, so that a tap renders only what is on show. */
export function ScreenStore({ children }: { children: ReactNode }): ReactElement {
  const { store } = useRuntime()
  const navigation = useNavigation()

  const screenStore = useMemo(() => {
    function subscribe(notify: () => void) {
      let timer: ReturnType<typeof setTimeout> | undefined
      const stopStore = store.subscribe(() => {
        clearTimeout(timer)
        if (navigation.isFocused()) notify()
        else timer = setTimeout(notify, CATCH_UP_MS)
      })
      const stopFocus = navigation.addListener('focus', notify)
      return () => {
        clearTimeout(timer)
        stopStore()
        stopFocus()
      }
    }
    return { ...store, subscribe }
  }, [store, navigation])

  return <Provider store={screenStore}>{children}</Provider>
}
