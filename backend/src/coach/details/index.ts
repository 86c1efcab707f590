export * from './amounts'
export * from './days'
export * from './sessions'
