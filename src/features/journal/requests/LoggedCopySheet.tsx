import { useState } from 'react';

import { answerOf } from '@/core/output/requests/copy-answer';
import { searchesFor } from '@/core/output/requests/no-entry';
import type { Answer, CopyRequest } from '@/core/rules/requests/request';
import { Sheet } from '@/design';
import { useServices } from '@/providers/services';

import { AnswerSheet } from './AnswerSheet';
import { StillRestoring, useRestoring } from '../list/StillRestoring';
import { CopySheet, type CopySheetProps } from '../print/CopySheet';

type LoggedCopySheetProps = Pick<CopySheetProps, 'entry' | 'onClose'> & { request?: CopyRequest };

/** A copy on the phone, which then asks whether it was given. */
export function LoggedCopySheet({ entry, request, onClose }: LoggedCopySheetProps) {
  const { cryptography } = useServices();
  const [made, setMade] = useState<Answer>();
  const [named, setNamed] = useState<CopyRequest>();

  // The correction that voids an entry may be among what has not come yet.
  if (useRestoring()) {
    return (
      <Sheet title="Make a copy" onClose={onClose}>
        <StillRestoring />
      </Sheet>
    );
  }
  return (
    <>
      <CopySheet
        entry={entry}
        search={request && searchesFor(request)[0]}
        onGone={(copy, pages) => setMade({ id: cryptography.randomId(), ...answerOf(copy, pages) })}
        onClose={onClose}
      />
      {made && (
        <AnswerSheet
          answer={made}
          request={request ?? named}
          state={entry?.record.commission.state}
          onGiven={onClose}
          onClose={(saved) => {
            setNamed(saved ?? named);
            setMade(undefined);
          }}
        />
      )}
    </>
  );
}
