export * from './limits'
export * from './shorthand'
export * from './template'
export * from './lookup'
