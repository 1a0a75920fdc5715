import { View } from 'react-native';

import { useKeptInView } from './ScrollArea';
import { Text } from './Text';
import { Announcement } from '../announce';

export function ErrorText({ about, children }: { about?: string; children: string }) {
  return (
    <View ref={useKeptInView(children)} role="alert" collapsable={false}>
      <Text variant="supporting" ink="danger">
        {children}
      </Text>
      <Announcement message={about ? `${about}: ${children}` : children} />
    </View>
  );
}
