import { CAPACITIES } from '../vocabulary';
import type { Field, Situation } from './shape';

const onPaper = ({ oral }: Situation) => !oral;
const ofLand = ({ conveys }: Situation) => conveys === 'land';

export const DOCUMENT_FIELDS = {
  capacity: {
    label: 'Capacity',
    scope: 'act',
    asked: 'required',
    type: 'name',
    usual: CAPACITIES,
    copy: 'held',
  },
  principal: {
    label: 'For whom',
    hint: 'The person, trust or company',
    scope: 'act',
    asked: 'required',
    searched: true,
    copy: 'held',
  },
  actFee: {
    label: 'Fee for this act',
    scope: 'act',
    parts: { feeCents: { label: 'Fee for this act', type: 'money' } },
    ownPlace: true,
    copy: 'held',
  },
  actDeclined: {
    label: 'Declined',
    scope: 'act',
    parts: { declinedReason: { label: 'Reason for declining' } },
    copy: 'declinedReason',
  },

  documentTitle: {
    label: 'Document title',
    scope: 'document',
    starts: 'required',
    parts: { title: { label: 'Document title' } },
    ownPlace: true,
    searched: true,
    copy: 'held',
  },
  documentDate: {
    label: 'Document date',
    scope: 'document',
    starts: 'on',
    when: onPaper,
    parts: { docDate: { label: 'Document date', type: 'date' } },
    ownPlace: true,
    copy: 'held',
  },
  pages: {
    label: 'Pages',
    scope: 'document',
    starts: 'off',
    when: onPaper,
    type: 'count',
    ownPlace: true,
    copy: 'held',
  },
  transaction: {
    label: 'Nature of the transaction',
    hint: 'Such as a sale, a loan or a gift',
    scope: 'document',
    starts: 'off',
    copy: 'held',
  },
  oathGiven: { label: 'Oath given', scope: 'document', starts: 'off', type: 'yesNo', copy: 'held' },
  grantee: {
    label: 'Grantee',
    only: 'conveyances',
    scope: 'document',
    starts: 'off',
    when: ({ conveys }) => !!conveys,
    requiredWhen: ofLand,
    parts: { grantee: { label: 'Grantee' }, granteeAddress: { label: 'Grantee’s address' } },
    searched: true,
    copy: 'held',
  },
  originalGrantee: {
    label: 'Original grantee',
    hint: 'As the land’s description names them',
    only: 'conveyances of land',
    scope: 'document',
    starts: 'off',
    when: ofLand,
    usual: ['Not stated'],
    searched: true,
    copy: 'held',
  },
  county: {
    label: 'County of the land',
    only: 'conveyances of land',
    scope: 'document',
    starts: 'off',
    when: ofLand,
    type: 'name',
    copy: 'held',
  },
} as const satisfies Record<string, Field>;
