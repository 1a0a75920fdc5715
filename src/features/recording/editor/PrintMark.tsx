import { View } from 'react-native';

import { Icon } from '@/design';

/** Marks a document that calls for a thumbprint, or a person who has given one. */
export const PrintMark = ({ taken }: { taken?: boolean }) => (
  <View role="img" aria-label={taken ? 'Thumbprint taken' : 'Calls for a thumbprint'}>
    <Icon name="finger-print" ink={taken ? 'success' : 'secondary'} size={18} />
  </View>
);
