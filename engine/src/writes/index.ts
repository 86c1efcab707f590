export * from './apply'
export * from './routes'
export * from './settle'
export * from './window'
