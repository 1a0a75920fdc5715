export { cautionsFor } from './cautions';
export { expiredIdVerdict } from './expired-id';
export { feeCapCents } from './fee-cap';
export { parseState, stateNamed } from './parse-state';
export { templateFor } from './preset';
export { rulesOf, STATES, type StateCode } from './table';
export { stateWantsThumbprint } from './thumbprint';
