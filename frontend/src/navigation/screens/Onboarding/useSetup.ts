import { useEffect, useState } from 'react'
import { useRuntime } from '../../../store/context'
import { setupEdited } from '../../../store/slices/setup'
import { FIRST_ANSWERS } from './answers'
import type { Answers } from './answers'
import { STEPS } from './steps'

interface Setup {
  index: number
  setIndex: (index: number) => void
  answers: Answers
  setAnswers: (answers: Answers) => void
}

/** The step and the answers so far, which outlast a restart. */
export function useSetup(): Setup {
  const { store } = useRuntime()
  const [{ account, setup }] = useState(store.getState)
  const [index, setIndex] = useState(Math.min(setup.draft?.step ?? 0, STEPS.length - 1))
  const [answers, setAnswers] = useState<Answers>({ ...FIRST_ANSWERS, ...setup.draft?.answers })
  const { userId } = account
  useEffect(() => {
    if (userId) store.dispatch(setupEdited({ userId, step: index, answers }))
  }, [store, userId, index, answers])
  return { index, setIndex, answers, setAnswers }
}
