import type { Ref } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACE, type Space } from '../tokens';

export interface FlexProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'md', align, justify, fill, style, ...rest }: FlexProps) {
  const flex = fill ? 1 : undefined;
  return (
    <View style={[{ gap: SPACE[gap], alignItems: align, justifyContent: justify, flex }, style]} {...rest} />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: FlexProps & { wrap?: boolean }) {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row', flexWrap }, style]} {...rest} />;
}
