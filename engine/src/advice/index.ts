export * from './alternatives'
export * from './fitOffer'
export * from './targetPreview'
