import { PHASE_NAMES } from '@coach/engine/records'
import type { TemplatePhase } from '@coach/engine/records'

export function phaseName(phase: TemplatePhase): string {
  return phase === 'return' ? 'Return from illness' : PHASE_NAMES[phase]
}

export function sessionCount(count: number): string {
  return `${count} ${count === 1 ? 'session' : 'sessions'}`
}
