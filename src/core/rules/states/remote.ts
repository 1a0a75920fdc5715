import { forState, type StateCode } from './table';
import { listInWords, sentences } from './wording';
import type { Mode, Role } from '../../model/vocabulary';

/** By their fields' keys. The editor asks for them all, in every state. */
export const REMOTE_ELEMENTS = {
  platform: 'the platform',
  recording: 'where the recording is kept',
  signerLocation: 'where the signer was',
  identityProof: 'how identity was proved',
} as const;

type RemoteElement = keyof typeof REMOTE_ELEMENTS;

interface RemoteRule {
  needs?: RemoteElement[];
  note?: string;
  /** Its notaries may not act remotely yet, and the note says until when. */
  notYet?: true;
  /** Whether the journal holds the electronic signature of a remote signer. A bar covers any electronic act. */
  signature?: 'wanted' | 'barred';
  /** Whatever the act. */
  barsWitnessSignature?: true;
}

const REMOTE: Partial<Record<StateCode, RemoteRule>> = {
  CA: {
    notYet: true,
    note: 'California’s notaries may not act remotely until the Secretary of State registers them for it, which may not start before 2030.',
  },
  CO: { needs: ['platform'] },
  FL: {
    needs: ['recording', 'identityProof'],
    note: 'The signer must pass both identity proofing and credential analysis.',
  },
  IL: {
    needs: ['signerLocation'],
    signature: 'barred',
    barsWitnessSignature: true,
    note: 'The journal may not hold the signer’s electronic signature.',
  },
  MT: { needs: ['platform', 'recording'], note: 'The recording stands in for a signature.' },
  NV: {
    signature: 'barred',
    note: 'The journal says that audio and video were used, and holds no electronic signature.',
  },
  NY: {
    needs: ['platform', 'identityProof'],
    note: 'Name the certification authority and whoever verified the signer too.',
  },
  OH: {
    needs: ['platform', 'signerLocation'],
    signature: 'wanted',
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

export function whyNotRemote(code: string): string | undefined {
  const { notYet, note } = forState(REMOTE, code) ?? {};
  return notYet && note;
}

/** Whether the journal may not hold a signature that this person makes on a screen. */
export function barsSignature(code: string, role: Role, mode: Mode = 'in_person'): boolean {
  const { signature, barsWitnessSignature } = forState(REMOTE, code) ?? {};
  return (
    (signature === 'barred' && mode !== 'in_person') || (!!barsWitnessSignature && role.endsWith('witness'))
  );
}

export const wantsRemoteSignature = (code: string): boolean => forState(REMOTE, code)?.signature === 'wanted';
