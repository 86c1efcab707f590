export * from './reductions'
export * from './replan'
export * from './sessions'
