export { completeTitle, type PackageDocument } from './completion';
export { conveysLand, knownKind, suggestKind } from './kind';
export { needsPreview, offersFromText, offersOf, tickedDocuments, withTick, type Offer } from './offers';
export { STARTERS, startersToOffer } from './starters';
export { privateWordsOf } from './title-words';
export { usualActType } from './usual-act';
