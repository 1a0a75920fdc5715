import type { Draft } from '../../../model/draft';
import type { Template } from '../../../model/template';
import type { Problem } from '../problems';

/** What the steps of reading a draft share. */
export interface DraftReading {
  draft: Draft;
  template: Template;
  state: string;
  today: string;
  /** Little is then required, since what is missing is often the very reason. */
  declined: boolean;
  /** Each step adds its own, from the top of the editor down. */
  problems: Problem[];
}
