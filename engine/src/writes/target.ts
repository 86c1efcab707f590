// PENDING(race)
import type { Handler } from './context'

export const targetChanged: Handler<'targetChanged'> = (state) => state
