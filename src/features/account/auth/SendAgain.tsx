import { useSubmission } from '@/components/fields/useSubmission';
import { Banner, Button } from '@/design';

export function SendAgain({ send }: { send(): Promise<void> }) {
  const { busy, done, failure, errorAt, submit } = useSubmission(send);
  const trouble = failure ?? errorAt('email');
  return (
    <>
      <Button label="Send a new code" variant="text" busy={busy} onPress={submit} />
      {done && <Banner tone="success" message="Another is on its way. Use whichever arrives first." />}
      {!!trouble && <Banner tone="danger" message={trouble} />}
    </>
  );
}
