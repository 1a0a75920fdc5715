import { createFakeBilling } from '../../billing.fake';
import { switches } from '../switches';
import { clock } from './lifecycle';

export const billing = createFakeBilling(clock);

billing.answerWith(switches.getState().store);
switches.subscribe(({ store }) => billing.answerWith(store));
