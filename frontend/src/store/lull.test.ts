import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { Lull } from './lull'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function watchedLull() {
  const lull = new Lull((ms, task) => {
    const timer = setTimeout(task, ms)
    return () => clearTimeout(timer)
  })
  const listener = vi.fn()
  return { lull, listener, stop: lull.subscribe(listener) }
}

test('several changes give one lull, half a second after the last', () => {
  const { lull, listener } = watchedLull()
  lull.request()
  vi.advanceTimersByTime(400)
  lull.request()
  vi.advanceTimersByTime(499)
  expect(listener).not.toHaveBeenCalled()
  vi.advanceTimersByTime(5000)
  expect(listener).toHaveBeenCalledOnce()
})

test('a touch puts a lull off, but asks for none', () => {
  const { lull, listener } = watchedLull()
  lull.request()
  vi.advanceTimersByTime(450)
  lull.putOff()
  vi.advanceTimersByTime(299)
  expect(listener).not.toHaveBeenCalled()
  vi.advanceTimersByTime(1)
  lull.putOff()
  vi.advanceTimersByTime(5000)
  expect(listener).toHaveBeenCalledOnce()
})

test('a listener that has left hears nothing', () => {
  const { lull, listener, stop } = watchedLull()
  lull.request()
  stop()
  vi.advanceTimersByTime(5000)
  expect(listener).not.toHaveBeenCalled()
})
