import { createFakeBilling } from '../../billing.fake';
import { sharedStoreAccount } from '../../store-account';
import { launch } from '../launch';
import { switches } from '../switches';
import { clock } from './lifecycle';
import { secrets } from './secrets';

export const billing = createFakeBilling(clock, sharedStoreAccount(launch.apiUrl, secrets));

billing.answerWith(switches.getState().store);
switches.subscribe(({ store }) => billing.answerWith(store));
