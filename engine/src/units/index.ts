export * from './format'
export * from './parseDuration'
export * from './parseNumber'
export * from './parseTime'
