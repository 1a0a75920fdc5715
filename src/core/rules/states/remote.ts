import { forState, type StateCode } from './table';
import { listInWords, sentences } from './wording';

/** By their fields' keys. The editor asks for them all, in every state. */
export const REMOTE_ELEMENTS = {
  platform: 'the platform',
  recording: 'where the recording is kept',
  signerLocation: 'where the signer was',
  identityProof: 'how identity was proved',
} as const;

type RemoteElement = keyof typeof REMOTE_ELEMENTS;

const REMOTE: Partial<Record<StateCode, { needs?: RemoteElement[]; note?: string }>> = {
  CO: { needs: ['platform'] },
  FL: {
    needs: ['recording', 'identityProof'],
    note: 'The signer must pass both identity proofing and credential analysis.',
  },
  IL: { needs: ['signerLocation'], note: 'The journal may not hold the signer’s electronic signature.' },
  MT: { needs: ['platform', 'recording'], note: 'The recording stands in for a signature.' },
  NV: { note: 'The journal says that audio and video were used, and holds no electronic signature.' },
  NY: {
    needs: ['platform', 'identityProof'],
    note: 'Name the certification authority and whoever verified the signer too.',
  },
  OH: {
    needs: ['platform', 'signerLocation'],
    note: 'The journal also needs the signer’s electronic signature, and your address if you were away.',
  },
  TX: { needs: ['recording', 'identityProof'], note: 'The time and the fee are required too.' },
  UT: { needs: ['recording'] },
  VA: { needs: ['recording', 'identityProof'], note: 'Keep the entry and the recording for 5 years.' },
  WA: { note: 'A note that the act was remote stands in for a signature.' },
};

export function remoteRuleInWords(code: string): string {
  const { needs, note } = forState(REMOTE, code) ?? {};
  return sentences(
    needs && `Also record ${listInWords(needs.map((element) => REMOTE_ELEMENTS[element]))}.`,
    note,
  );
}
