export * from './cues'
export * from './playback'
export * from './stations'
