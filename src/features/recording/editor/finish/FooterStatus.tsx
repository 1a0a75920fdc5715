import { progressInWords } from '@/core/rules/draft/progress';
import { Text } from '@/design';

import { useDraft, useEditing, useEditorView } from '../editing';

export function FooterStatus() {
  const { template } = useEditing();
  const problems = useEditorView((view) => view.problems.length);
  const submitting = useEditorView((view) => view.submitting);
  const progress = useDraft((draft) => progressInWords(draft, template));

  function words() {
    if (submitting) return 'Adding your location and locking the entry…';
    if (problems === 0) return progress;
    return problems === 1 ? 'One thing needs attention' : `${problems} things need attention`;
  }
  return (
    <Text
      role="status"
      variant="supporting"
      ink={problems > 0 ? 'danger' : 'secondary'}
      centered
      numberOfLines={1}
    >
      {words()}
    </Text>
  );
}
