import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, SIZE, Text, useAnnounce } from '@/design';

import { Picture, type PictureName } from './Picture';

/** On a phone shorter than this, pictures and headings give way. */
export const ROOMY_HEIGHT = 700;

interface InstructionProps {
  picture: PictureName | ReactElement;
  title: string;
  level?: 1 | 2;
  message: string;
  children?: ReactNode;
}

/** The one thing that a step asks of the signer. */
export function Instruction({ picture, title, level = 2, message, children }: InstructionProps) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  useAnnounce(`${title}. ${message}`);
  return (
    <Column align="center" justify="center" gap={roomy ? 'xl' : 'sm'} style={styles.instruction}>
      {typeof picture === 'string' ? <Picture of={picture} size={roomy ? 200 : 104} /> : picture}
      <Column gap="xs">
        <Text level={level} variant={roomy ? 'hero' : 'heading'} centered>
          {title}
        </Text>
        <Text variant={roomy ? 'lead' : 'body'} ink="secondary" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  instruction: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.form },
});
