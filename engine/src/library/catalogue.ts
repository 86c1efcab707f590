import type { SessionTemplate } from '../records'
import bundled from './library.json'

export interface Exercise {
  name: string
  howTo: string
}

const library = bundled as unknown as { templates: SessionTemplate[]; exercises: Record<string, Exercise> }

export const TEMPLATES: readonly SessionTemplate[] = library.templates
export const EXERCISES: Readonly<Record<string, Exercise>> = library.exercises

const byId = new Map(TEMPLATES.map((template) => [template.id, template]))

const byFamily = new Map<string, SessionTemplate[]>()
for (const template of TEMPLATES)
  byFamily.set(template.family, [...(byFamily.get(template.family) ?? []), template])

/** Each family's levels, easiest first. */
export const FAMILIES: ReadonlyMap<string, readonly SessionTemplate[]> = byFamily

export function findTemplate(id: string): SessionTemplate | undefined {
  return byId.get(id)
}
