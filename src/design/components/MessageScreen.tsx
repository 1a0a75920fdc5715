import type { ReactNode } from 'react';

import type { Tone } from '../tokens';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';

interface MessageScreenProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

/** A whole screen that says one thing, with its ways forward beneath. */
export function MessageScreen({ icon, tone, title, message, children }: MessageScreenProps) {
  return (
    <Screen narrow>
      <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
        <Column align="center">
          <IconTile name={icon} tone={tone} size={64} />
          <Text level={1} variant="hero" centered>
            {title}
          </Text>
          <Text ink="secondary" centered>
            {message}
          </Text>
        </Column>
        <Column>{children}</Column>
      </Column>
    </Screen>
  );
}
