import type { BuiltInKey } from '../../model/template';

/** One state's law for in-person acts on paper. What is absent is either no rule or not confirmed. */
export interface StateRules {
  name: string;
  /** Usual spellings that are not the start of its name. */
  aliases?: string[];
  citation: string;
  link: string;
  /** The month its facts were last checked. */
  checked: `${number}-${number}`;

  journal?: 'required' | 'remote_only' | 'optional';
  /** The duty arises only when this is so. */
  onlyWhen?: string;
  /** The duty reaches only commissions issued from this date. */
  commissionsFrom?: string;
  medium?: 'paper' | 'electronic' | 'unsettled';
  keepYears?: number;
  /** Those years start when the notary leaves office. */
  keepsFromLeaving?: true;

  /** Beyond the name and the document title, which every entry has. */
  requires?: BuiltInKey[];
  /** Recorded where there is one, so they are on but optional. */
  wantsIfAny?: BuiltInKey[];
  /** Who is recorded besides the signers. */
  others?: string;
  /** Where the law asks for less than `requires` says. */
  proviso?: string;
  bars?: BuiltInKey[];
  /** May be recorded only in part. */
  partial?: BuiltInKey[];

  /** For real property documents and powers of attorney. */
  needsThumbprint?: true;
  rejectsPersonalKnowledge?: true;
  /** An expired ID is good for so many years from one of its dates. */
  expiredId?: 'never' | { years: number; from: 'idIssued' | 'idExpires' };

  /** Cents for each act: one figure for all three kinds, or a figure for each kind that has one. */
  feeCap?: number | { acknowledgment?: number; jurat?: number; oath?: number };
  /** Cents for each signature after the first that one acknowledgment covers. */
  furtherSignature?: number;
  /** Cents that a real estate transaction may cost, however few its acts. */
  closingFee?: number;

  /** Possibly barred. These start off, and are never called a rule. */
  unconfirmed?: BuiltInKey[];
  /** Something unconfirmed that the notary should look into. */
  unconfirmedNote?: string;
}
