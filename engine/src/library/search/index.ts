export type { TemplateFilters } from './filters'
export { LONGEST_QUERY, minutesAsked } from './query'
export * from './lengths'
export * from './search'
