import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Size } from '@/core/capture/signature/strokes';
import { Pinned, SIZE, SPACE, themedStyles } from '@/design';

import { ROOMY_HEIGHT } from './Instruction';
import { SignatureForm, type SignatureFormProps } from './SignatureForm';
import { SignerHeader } from './SignerHeader';
import { Statement } from './Statement';

const PAD_HEIGHTS = { roomy: 220, tight: 140 };

/** The documents scroll and the pad stays put: under them when upright, beside them when turned. */
export function SignatureStep({ handOver, ink, asksPrint }: SignatureFormProps) {
  const byMark = useStore(ink, (state) => state.byMark);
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
          <SignerHeader handOver={handOver} twoSteps={asksPrint === 'required'} />
          <Statement handOver={handOver} byMark={byMark} tight={tight} />
        </ScrollView>
        <Pinned style={[styles.form, turned ? styles.beside : styles.beneath]}>
          <SignatureForm
            handOver={handOver}
            ink={ink}
            asksPrint={asksPrint}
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
  reading: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  form: { gap: SPACE.sm },
  beneath: { padding: SPACE.lg, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: theme.border },
  beside: { width: '60%', padding: SPACE.md, paddingLeft: 0 },
}));
