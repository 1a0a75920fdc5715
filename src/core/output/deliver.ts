import type { Files, OutgoingFile, Printer, Printout } from '../ports/output';
import type { Progress, ReportProgress } from '../progress';

export type Way = 'print' | 'share' | 'save';

export interface Remark {
  message: string;
  warns: boolean;
}

export interface NextVolume {
  number: number;
  make(report: ReportProgress): Promise<PrintedVolume>;
}

export interface PrintedVolume extends Printout {
  next?: NextVolume;
}

export interface MadeFile extends OutgoingFile {
  /** What the notary should know of its contents. Asked once it has been produced. */
  remark?(): Remark;
}

type Deliverable = PrintedVolume | MadeFile;

/** Called anew for each delivery. */
export type Make = (report: ReportProgress, way: Way) => Deliverable | Promise<Deliverable>;

/** What is known to have happened, fit to show. */
export interface Outcome {
  tone: 'success' | 'warning' | 'accent';
  title: string;
  message: string;
}

interface Delivering {
  printer: Printer;
  files: Files;
  report: ReportProgress;
  /** Called as each volume has gone, with the one that follows it, if any. */
  onVolume(next?: NextVolume): void;
}

const WAITING: Progress = { step: 'Waiting for you', done: 0, total: 1, waiting: true };
const WORKING: Progress = { step: 'Getting ready', done: 0, total: 1 };

const NO_FOLDER: Outcome = { tone: 'warning', title: 'Nothing was saved', message: 'No folder was chosen.' };
const SHARED: Outcome = {
  tone: 'accent',
  title: 'If you sent it, check that it arrived',
  message: 'The phone doesn’t tell Sealbook whether it was sent.',
};
const DOWNLOADED: Outcome = {
  tone: 'accent',
  title: 'Look in your downloads',
  message: 'The file was handed to your browser.',
};

function saved(names: string[]): Outcome {
  const what = names.length === 1 ? `“${names[0]}” is` : `${names.length} volumes are`;
  return { tone: 'success', title: 'Saved', message: `${what} in the folder you chose.` };
}

function withRemark(outcome: Outcome, made: Deliverable): Outcome {
  const remark = 'produce' in made && made.remark?.();
  if (!remark) return outcome;
  const tone = remark.warns ? 'warning' : outcome.tone;
  return { ...outcome, tone, message: `${outcome.message} ${remark.message}` };
}

const nextOf = (made: Deliverable) => ('parts' in made ? made.next : undefined);

/** Reports once more at its end, so that nothing that was canceled is handed over. */
function fileOf(made: Deliverable, { printer, report }: Delivering, then: Progress): OutgoingFile {
  const file = 'parts' in made ? printer.toPdf?.(made) : made;
  if (!file) throw new Error('Only a phone makes a PDF.');
  return {
    ...file,
    async produce(write) {
      report(WORKING);
      await file.produce(write);
      report(then);
    },
  };
}

async function print(made: Deliverable, { printer, report, onVolume }: Delivering): Promise<undefined> {
  if (!('parts' in made)) throw new Error('Only pages can be printed.');
  async function* reporting(parts: Printout['parts']) {
    yield* parts;
    report(WAITING);
  }
  await printer.print({ ...made, parts: reporting(made.parts) });
  onVolume(made.next);
}

async function share(made: Deliverable, delivering: Delivering): Promise<Outcome> {
  if (!delivering.files.share) throw new Error('Only a phone shares.');
  await delivering.files.share(fileOf(made, delivering, WAITING));
  delivering.onVolume(nextOf(made));
  return withRemark(SHARED, made);
}

/** Saves every volume from this one on. */
async function save(made: Deliverable, delivering: Delivering): Promise<Outcome> {
  const { files, report, onVolume } = delivering;
  report(WAITING);
  const folder = await files.chooseFolder();
  if (!folder) return NO_FOLDER;

  const names: string[] = [];
  for (;;) {
    const name = await folder.save(fileOf(made, delivering, { step: 'Saving', done: 1, total: 1 }));
    if (name) names.push(name);
    const next = nextOf(made);
    onVolume(next);
    if (!next) return withRemark(name ? saved(names) : DOWNLOADED, made);
    made = await next.make(report);
  }
}

/** Resolves to nothing after a print dialog, which has itself shown the notary what happened. */
export async function deliver(way: Way, make: Make, delivering: Delivering): Promise<Outcome | undefined> {
  // Making it may start with a question, such as the unlock.
  delivering.report({ ...WORKING, waiting: true });
  return { print, share, save }[way](await make(delivering.report, way), delivering);
}
