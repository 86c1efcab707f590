import type { Browsing } from '@coach/engine/advice'
import { equipmentOf } from '@coach/engine/records'
import type { Equipment, Profile, Sport, TemplatePhase, Zone } from '@coach/engine/records'

export const LENGTHS = {
  short: { label: 'Up to 30 min', minMin: 0, maxMin: 30 },
  medium: { label: '30–45 min', minMin: 30, maxMin: 45 },
  hour: { label: '45–60 min', minMin: 45, maxMin: 60 },
  long: { label: '60–90 min', minMin: 60, maxMin: 90 },
  longest: { label: '90 min or more', minMin: 90, maxMin: Infinity },
}

export interface Filters {
  onlySuited?: boolean
  onlyFavourites?: boolean
  sport?: Sport
  zone?: Zone
  length?: keyof typeof LENGTHS
  phase?: TemplatePhase
  equipment?: 'mine' | 'none' | Equipment
}

/** How many of the filters that only the sheet shows are on. */
export function hiddenCount({ zone, length, phase, equipment }: Filters): number {
  return [zone, length, phase, equipment].filter(Boolean).length
}

export function browsingOf(q: string, { length, equipment, ...plain }: Filters, profile: Profile): Browsing {
  const browsing = {
    ...plain,
    q,
    minMin: length && LENGTHS[length].minMin,
    maxMin: length && LENGTHS[length].maxMin,
  }
  if (equipment === 'mine') return { ...browsing, equipment: equipmentOf(profile) }
  return equipment === 'none' ? { ...browsing, equipment: [] } : { ...browsing, uses: equipment }
}
