export * from './analysis'
export * from './consistency'
export * from './readiness'
