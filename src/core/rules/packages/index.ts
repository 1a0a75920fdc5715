export { completeTitle, type PackageDocument } from './completion';
export { conveysLand, knownKind, suggestKind, type KindAnswers } from './kind';
export { titlesFromText } from './pasted-list';
export { STARTERS, startersToOffer } from './starters';
export { usualActType } from './usual-act';
