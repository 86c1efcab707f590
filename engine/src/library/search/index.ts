export { LONGEST_QUERY, sizeAsked } from './query'
export type { Asked } from './query'
export * from './lengths'
export * from './search'
