import { DetailsSheet } from './details/DetailsSheet';
import { JobSheet } from './details/JobRows';
import { WhenSheet } from './details/WhenSheet';
import { AddDocumentsSheet } from './documents/AddDocumentsSheet';
import { DocumentSheet } from './documents/DocumentSheet';
import { PackageSheet } from './documents/PackageSheet';
import { useEditorView } from './editing';
import { PersonSheet } from './people/PersonSheet';
import { ReturningSheet } from './people/ReturningSheet';
import { ScanPerson } from './people/ScanPerson';

/** Whatever is open over the summary. The footer shows the sheet that declines, since it submits. */
export function EditorLayers() {
  const sheet = useEditorView((view) => view.sheet);
  const scan = useEditorView((view) => view.scan);
  return (
    <>
      {sheet?.name === 'when' && <WhenSheet />}
      {sheet?.name === 'job' && <JobSheet />}
      {sheet?.name === 'person' && (
        <PersonSheet key={sheet.id} id={sheet.id} cameraDenied={sheet.cameraDenied} />
      )}
      {sheet?.name === 'returning' && <ReturningSheet />}
      {sheet?.name === 'document' && <DocumentSheet key={sheet.id} id={sheet.id} />}
      {sheet?.name === 'titles' && <AddDocumentsSheet />}
      {sheet?.name === 'package' && <PackageSheet key={sheet.id} id={sheet.id} />}
      {sheet?.name === 'details' && <DetailsSheet />}
      {scan && <ScanPerson {...scan} />}
    </>
  );
}
