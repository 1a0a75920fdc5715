import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { InkStore } from '@/core/capture/signature/ink';
import type { Size } from '@/core/capture/signature/strokes';
import type { HandOver } from '@/core/rules/draft/signer-mode';
import { Column, Pinned, Row, SIZE, SPACE, Text, themedStyles } from '@/design';

import { SignatureForm } from './SignatureForm';
import { Statement } from './Statement';

/** On a phone shorter than this the pad and the name give way, so that the documents still show. */
const ROOMY_HEIGHT = 700;
const LONG_NAME = 40;
const PAD_HEIGHTS = { roomy: 220, tight: 160 };

interface SignatureStepProps {
  handOver: HandOver;
  ink: InkStore;
  exit: ReactNode;
}

/** The documents scroll and the pad stays put: under them when upright, beside them when turned. */
export function SignatureStep({ handOver, ink, exit }: SignatureStepProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: Infinity });
  const tight = frame.height < ROOMY_HEIGHT;
  const turned = tight && frame.width > frame.height;
  return (
    <SafeAreaView
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}
    >
      <View style={turned ? styles.turned : styles.upright}>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          style={styles.fill}
          contentContainerStyle={styles.reading}
        >
          <Row align="flex-start">
            <Column fill gap="none">
              <Text variant="capitals" ink="accent">
                {handOver.role === 'witness' ? 'Witness' : 'Signer'}
              </Text>
              <Text level={1} variant={tight || handOver.name.length > LONG_NAME ? 'heading' : 'hero'}>
                {handOver.name}
              </Text>
            </Column>
            {exit}
          </Row>
          <Statement {...handOver} />
        </ScrollView>
        <Pinned style={[styles.form, turned ? styles.beside : styles.beneath]}>
          <SignatureForm
            handOver={handOver}
            ink={ink}
            padHeight={turned ? undefined : PAD_HEIGHTS[tight ? 'tight' : 'roomy']}
          />
        </Pinned>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  fill: { flex: 1 },
  upright: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  turned: { flex: 1, flexDirection: 'row' },
  reading: { gap: SPACE.md, padding: SPACE.lg },
  form: { gap: SPACE.sm },
  beneath: { padding: SPACE.lg, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: theme.border },
  beside: { width: '60%', padding: SPACE.md, paddingLeft: 0 },
}));
