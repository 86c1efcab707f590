export * from './app'
export * from './world'
