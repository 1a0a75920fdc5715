import type { LicenseKeys } from '../src/core/capture/signed-license';
import DMV_KEYS from '../src/core/capture/signed-license/dmv-keys.json';

/** Our own, for made-up cards, under a name that the DMV keeps for tests. */
export const SAMPLE_KEY = {
  id: 'did:web:uat-credentials.dmv.ca.gov#vm-vcb-5',
  secret: '17cc958aebc10d34b94d21e0ea81d51e63c32aced544cdb4a2c25a6aa0b0cd95',
  point: '02a18c0a104e5cf583423c91eb785ef9c156d8a0370467d88fb3f11074a7f5ed49',
};

export const DEV_LICENSE_KEYS: LicenseKeys = {
  ...DMV_KEYS,
  [SAMPLE_KEY.id]: SAMPLE_KEY.point,
  // Signs the test cards that the DMV publishes.
  'did:web:uat-credentials.dmv.ca.gov#vm-vcb-1':
    '02369ab0d3212491cf3526b34e146ba105ae43e6d44b45240e3c2ccf59d06720bb',
};
