import { createContext, useContext } from 'react'
import { useSelector } from 'react-redux'
import type { RootState } from './createStore'
import type { Runtime } from './runtime'

export const RuntimeContext = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext)
  if (!runtime) throw new Error('This component must be inside StoreProvider.')
  return runtime
}

export const useStoreSelector = useSelector.withTypes<RootState>()
