import type { Equipment, SessionTemplate, Sport, TemplatePhase, Zone } from '../../records'

export interface TemplateFilters {
  sport?: Sport
  zone?: Zone
  minMin?: number
  maxMin?: number
  phase?: TemplatePhase
  /** What the athlete has: a session may need nothing else. */
  equipment?: readonly Equipment[]
  /** A piece of equipment that the session must use. */
  uses?: Equipment
}

function passes(template: SessionTemplate, filters: TemplateFilters): boolean {
  const { sport, zone, minMin = 0, maxMin = Infinity, phase, equipment, uses } = filters
  return (
    (!sport || template.sport === sport) &&
    (!zone || template.zone === zone) &&
    template.durationMin >= minMin &&
    template.durationMin <= maxMin &&
    (!phase || template.phases.includes(phase)) &&
    (!uses || template.equipment.includes(uses)) &&
    (!equipment || template.equipment.every((item) => equipment.includes(item)))
  )
}

export function filtered(templates: SessionTemplate[], filters: TemplateFilters): SessionTemplate[] {
  const isFiltered = Object.values(filters).some((filter) => filter !== undefined)
  return isFiltered ? templates.filter((template) => passes(template, filters)) : templates
}
