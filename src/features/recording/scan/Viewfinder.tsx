import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  DARK,
  FIXED_COLORS,
  IconButton,
  Row,
  SIZE,
  SPACE,
  Text,
  ThemeContext,
  useIsHidden,
} from '@/design';
import type { BarcodeViewProps } from '@/providers/device-views';
import { usePhone } from '@/providers/services';

import { ScanGuide } from './ScanGuide';
import { useSystemScanner } from './useSystemScanner';

interface ViewfinderProps extends Omit<BarcodeViewProps, 'torch'> {
  onDenied(): void;
  onManual(): void;
  onCancel(): void;
}

export function Viewfinder({ onRead, onFailure, onDenied, onManual, onCancel }: ViewfinderProps) {
  const { barcodeCamera } = usePhone();
  const insets = useSafeAreaInsets();
  const [permitted, setPermitted] = useState(false);
  const [torch, setTorch] = useState(false);

  const answered = useEffectEvent((granted: boolean) => (granted ? setPermitted(true) : onDenied()));
  const failed = useEffectEvent(onFailure);
  useEffect(() => {
    let open = true;
    barcodeCamera.requestPermission().then(
      (granted) => open && answered(granted),
      () => open && failed(),
    );
    return () => {
      open = false;
    };
  }, [barcodeCamera]);

  const looking = !useIsHidden() && permitted;
  const openSystemScanner = useSystemScanner(looking, onRead);

  const sides = { paddingLeft: insets.left + SPACE.sm, paddingRight: insets.right + SPACE.sm };
  return (
    <ThemeContext value={DARK}>
      <View style={styles.screen}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {looking && !openSystemScanner && (
            <barcodeCamera.View torch={torch} onRead={onRead} onFailure={onFailure} />
          )}
        </View>
        <Row justify="space-between" style={[styles.bar, sides, { paddingTop: insets.top + SPACE.sm }]}>
          <IconButton label="Close" icon="close" onPress={onCancel} />
          <Text level={1} variant="heading">
            Scan ID
          </Text>
          {openSystemScanner ? (
            <View style={styles.balance} />
          ) : (
            <IconButton
              role="switch"
              aria-checked={torch}
              label="Flashlight"
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              ink={torch ? 'onFill' : 'primary'}
              style={torch && styles.lit}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Row>
        <Column fill align="center" justify="center">
          {openSystemScanner ? (
            <Button
              label="Open the scanner"
              icon="barcode-outline"
              disabled={!looking}
              onPress={openSystemScanner}
            />
          ) : (
            <ScanGuide />
          )}
        </Column>
        <Row
          wrap
          gap="md"
          justify="center"
          style={[styles.bar, styles.advice, sides, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <Text variant="strong" centered>
            Aim at the barcode on the back of the card
          </Text>
          <Button label="Enter manually" variant="tinted" icon="create-outline" onPress={onManual} />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.camera },
  bar: { paddingVertical: SPACE.sm, backgroundColor: FIXED_COLORS.cameraShade },
  advice: { paddingTop: SPACE.lg },
  balance: { width: SIZE.target },
  lit: { backgroundColor: FIXED_COLORS.onCamera },
});
