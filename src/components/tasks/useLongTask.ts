import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Progress, ReportProgress } from '@/core/progress';
import { useStayAwake } from '@/providers/useStayAwake';

import { noteTaskActivity } from './task-activity';

class Canceled extends Error {}

/** Work that reports progress, with the screen kept on. One runs at a time, and it stops on `cancel` or when its screen closes. */
export function useLongTask<Result, Input = void>(
  work: (report: ReportProgress, input: Input) => Promise<Result>,
) {
  const [progress, setProgress] = useState<Progress>();
  const current = useRef<symbol>(undefined);
  useEffect(() => () => (current.current = undefined), []);

  const task = useMutation({
    mutationFn: ({ run, input }: { run: symbol; input: Input }) =>
      work((reported) => {
        if (current.current !== run) throw new Canceled();
        setProgress(reported);
        noteTaskActivity();
      }, input),
    onSettled(_result, _error, { run }) {
      if (current.current === run) current.current = undefined;
    },
  });

  useStayAwake(task.isPending && !progress?.waiting);

  return {
    running: task.isPending,
    progress: task.isPending ? progress : undefined,
    result: task.data,
    error: task.error,
    start(input: Input, onSuccess?: (result: Result) => void) {
      if (current.current) return;
      current.current = Symbol();
      setProgress(undefined);
      task.mutate({ run: current.current, input }, { onSuccess });
    },
    /** Also clears the last result. */
    cancel() {
      current.current = undefined;
      task.reset();
    },
  };
}
