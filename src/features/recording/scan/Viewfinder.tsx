import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Chip,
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
import type { ReadText } from '@/providers/device-views';
import { usePhone } from '@/providers/services';

import { ScanGuide } from './ScanGuide';
import { Shutter, SHUTTER_SIZE } from './Shutter';
import { useSystemScanner } from './useSystemScanner';

interface ViewfinderProps {
  passport: boolean;
  onPassport(passport: boolean): void;
  onBarcode(payload: string): void;
  onText(lines: string[]): void;
  onFailure(reason: string): void;
  onManual(cameraDenied: boolean): void;
  onCancel(): void;
}

function useCameraPermission(onDenied: () => void, onFailure: () => void): boolean {
  const { barcodeCamera } = usePhone();
  const [permitted, setPermitted] = useState(false);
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
  return permitted;
}

export function Viewfinder(props: ViewfinderProps) {
  const { passport, onPassport, onBarcode, onText, onFailure, onManual, onCancel } = props;
  const { barcodeCamera, TextCamera } = usePhone();
  const insets = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);
  const noCamera = () => onFailure('The camera didn’t start. Another app may be using it.');
  const permitted = useCameraPermission(() => onManual(true), noCamera);
  const looking = !useIsHidden() && permitted;
  const openSystemScanner = useSystemScanner(looking && !passport, onBarcode);
  const bySystem = !passport && !!openSystemScanner;

  const readsText = looking && passport;
  const [readText, setReadText] = useState<ReadText>();
  if (readText && !readsText) setReadText(undefined);

  const sides = { paddingLeft: insets.left + SPACE.sm, paddingRight: insets.right + SPACE.sm };
  return (
    <ThemeContext value={DARK}>
      <View style={styles.screen}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {readsText && (
            <TextCamera torch={torch} onReady={(read) => setReadText(() => read)} onFailure={noCamera} />
          )}
          {looking && !passport && !bySystem && (
            <barcodeCamera.View torch={torch} onRead={onBarcode} onFailure={noCamera} />
          )}
        </View>
        <Row justify="space-between" style={[styles.bar, sides, { paddingTop: insets.top + SPACE.sm }]}>
          <IconButton label="Close" icon="close" onPress={onCancel} />
          <Text level={1} variant="title">
            Scan ID
          </Text>
          {bySystem ? (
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
          {bySystem ? (
            <Button
              label="Open the scanner"
              icon="barcode-outline"
              disabled={!looking}
              onPress={openSystemScanner}
            />
          ) : (
            <ScanGuide passport={passport} />
          )}
        </Column>
        <Row
          wrap
          gap="md"
          justify="center"
          style={[styles.bar, styles.controls, sides, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          <Text variant="strong" centered style={styles.advice}>
            {passport
              ? 'Aim at the passport’s photo page, or at the back of a card'
              : 'Aim at the barcode on the back of the license or state ID'}
          </Text>
          <Row wrap role="radiogroup" aria-label="Kind of ID" justify="center" style={styles.kinds}>
            <Chip role="radio" label="License" selected={!passport} onPress={() => onPassport(false)} />
            <Chip
              role="radio"
              label="Passport or green card"
              selected={passport}
              onPress={() => onPassport(true)}
            />
          </Row>
          <Row style={styles.actions}>
            <Column fill>
              <Button label="Enter manually" variant="text" onPress={() => onManual(false)} />
            </Column>
            {readsText && (
              <>
                <Shutter
                  readText={readText}
                  onText={onText}
                  onFailure={() => onFailure('The picture could not be taken or read.')}
                />
                <Column fill />
              </>
            )}
          </Row>
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.camera },
  bar: { paddingVertical: SPACE.sm, backgroundColor: FIXED_COLORS.cameraShade },
  controls: { paddingTop: SPACE.lg },
  advice: { width: SIZE.narrowest },
  kinds: { maxWidth: '100%' },
  actions: { width: 360, maxWidth: '100%', minHeight: SHUTTER_SIZE },
  balance: { width: SIZE.target },
  lit: { backgroundColor: FIXED_COLORS.onCamera },
});
