export { completeTitle, usualActType, type PackageDocument } from './completion';
export { suggestKind } from './kind';
export { titlesFromText } from './pasted-list';
export { STARTERS, startersToOffer } from './starters';
