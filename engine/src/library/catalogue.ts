import type { SessionTemplate } from '../records'
import { templatesOf } from './bundle'
import type { Bundle, Exercise } from './bundle'
import bundled from './library.json'

const library = bundled as unknown as Bundle

/** Each family's levels, easiest first. */
export const FAMILIES: ReadonlyMap<string, readonly SessionTemplate[]> = new Map(
  library.families.map((family) => [family.family, templatesOf(family)]),
)
export const TEMPLATES: readonly SessionTemplate[] = [...FAMILIES.values()].flat()
export const EXERCISES: Readonly<Record<string, Exercise>> = library.exercises

const byId = new Map(TEMPLATES.map((template) => [template.id, template]))

export function findTemplate(id: string): SessionTemplate | undefined {
  return byId.get(id)
}

interface Prescribed {
  templateId: string
  own?: SessionTemplate
}

/**
 * The template of a session, of its `prescribed` or of its `swappedFrom`. The athlete's own is the copy that the
 * session carries, so editing or deleting the original never changes a finished session.
 */
export function templateOf(session: Prescribed & { prescribed?: Prescribed }): SessionTemplate | undefined {
  const own = session.own ?? session.prescribed?.own
  return own?.id === session.templateId ? own : byId.get(session.templateId)
}
