export * from './catalogue'
export * from './limits'
export * from './measure'
export * from './paces'
