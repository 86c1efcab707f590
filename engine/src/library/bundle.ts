import type { SessionTemplate, Step } from '../records'

export interface Exercise {
  name: string
  howTo: string
}

type LevelField = 'name' | 'durationMin' | 'equipment' | 'indoors' | 'followedBy'
/** Any other field that a level has stands in for its family's. */
export type BundledLevel = Pick<SessionTemplate, LevelField> & Partial<SessionTemplate> & { mainSet: Step[] }

export interface BundledFamily extends Omit<SessionTemplate, LevelField | 'id' | 'level' | 'steps'> {
  before: Step[]
  after: Step[]
  levels: BundledLevel[]
}

/** The shape of library.json, which holds what a family's levels share only once. */
export interface Bundle {
  families: BundledFamily[]
  exercises: Record<string, Exercise>
}

export function templatesOf({ levels, before, after, ...shared }: BundledFamily): SessionTemplate[] {
  return levels.map(({ mainSet, ...level }, at) => ({
    id: `${shared.family}-${at + 1}`,
    level: at + 1,
    ...shared,
    ...level,
    steps: [...before, ...mainSet, ...after],
  }))
}
