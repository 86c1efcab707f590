export type { Track } from './fromTrack'
export * from './goalCourse'
export * from './hills'
export * from './terrain'
