import type { SessionTemplate } from '../records'

export interface Exercise {
  name: string
  howTo: string
}

type LevelField = 'name' | 'durationMin' | 'equipment' | 'indoors' | 'followedBy' | 'steps'
export type BundledLevel = Pick<SessionTemplate, LevelField>
export type BundledFamily = Omit<SessionTemplate, LevelField | 'id' | 'level'> & { levels: BundledLevel[] }

/** The shape of library.json, which holds what a family's levels share only once. */
export interface Bundle {
  families: BundledFamily[]
  exercises: Record<string, Exercise>
}

export function templatesOf({ levels, ...shared }: BundledFamily): SessionTemplate[] {
  return levels.map((level, at) => ({ id: `${shared.family}-${at + 1}`, level: at + 1, ...shared, ...level }))
}
