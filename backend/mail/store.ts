export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** When it stops being worth sending, as a code does. */
  expiresAt?: Date;
}

export interface UnsentMail extends Mail {
  id: string;
  tries: number;
  dueAt: Date;
  expiresAt: Date;
}

export interface UnsentMailStore {
  /** Takes the place of one with its id. */
  put(mail: UnsentMail): Promise<void>;
  /** The longest overdue first. */
  due(now: Date, limit: number): Promise<UnsentMail[]>;
  remove(id: string): Promise<void>;
}
