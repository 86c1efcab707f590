export * from './alternatives'
export * from './fitOffer'
export * from './warnings'
export * from './targetPreview'
