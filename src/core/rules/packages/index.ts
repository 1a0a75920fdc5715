export { completeTitle, type PackageDocument } from './completion';
export { conveysLand, knownKind, suggestKind, type KindAnswers } from './kind';
export { needsPreview, offersFromText, offersOf, tickedDocuments, withTick, type Offer } from './offers';
export { STARTERS, startersToOffer } from './starters';
export { privateWordsOf } from './title-words';
export { usualActType } from './usual-act';
