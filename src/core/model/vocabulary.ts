export const ACT_TYPES = {
  acknowledgment: 'Acknowledgment',
  jurat: 'Jurat',
  oath: 'Oath',
  affirmation: 'Affirmation',
  copy_cert: 'Copy certification',
  other: 'Other',
} as const;

export const ID_TYPES = {
  drivers_license: 'Driver’s license',
  state_id: 'State ID',
  passport: 'Passport',
  other: 'Other ID',
} as const;

export const ID_METHODS = {
  id: 'ID',
  personal_knowledge: 'Personal knowledge',
  credible_witnesses: 'Credible witnesses',
} as const;

export const DOCUMENT_KINDS = {
  real_property: 'Real property',
  power_of_attorney: 'Power of attorney',
  other: 'Other',
} as const;

export const FINGERS = {
  right_thumb: 'Right thumb',
  left_thumb: 'Left thumb',
  right_index: 'Right index finger',
  left_index: 'Left index finger',
  other: 'Another finger',
} as const;

export type ActType = keyof typeof ACT_TYPES;
export type IdType = keyof typeof ID_TYPES;
export type IdMethod = keyof typeof ID_METHODS;
export type DocumentKind = keyof typeof DOCUMENT_KINDS;
export type Finger = keyof typeof FINGERS;
