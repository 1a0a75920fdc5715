import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { scanOfBarcode, scanOfText, type Scan } from '@/core/capture/scanned-id';
import { today } from '@/core/model/display';
import { Button, EmptyState, ModalLayer, Screen, useDialogKeys } from '@/design';
import { usePhone } from '@/providers/services';

import { ScanResult, type ScanResultProps } from './ScanResult';
import { Viewfinder } from './Viewfinder';

interface ScanIdProps extends Pick<ScanResultProps, 'template' | 'state' | 'onAccept' | 'onCancel'> {
  /** Opens ready for a passport, in place of a license. */
  passport?: boolean;
  onManual(cameraDenied: boolean): void;
}

/** Covers the screen for as long as it is rendered, from the camera to the confirmation. */
export function ScanId(props: ScanIdProps) {
  return (
    <ModalLayer>
      <ScanDialog {...props} />
    </ModalLayer>
  );
}

function ScanDialog(props: ScanIdProps) {
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Scan ID"
      style={styles.dialog}
      {...useDialogKeys(props.onCancel)}
    >
      <ScanStep {...props} />
    </View>
  );
}

function ScanStep({ passport: passportAtFirst = false, onManual, ...result }: ScanIdProps) {
  const { haptics, clock } = usePhone();
  const [passport, setPassport] = useState(passportAtFirst);
  const [scan, setScan] = useState<Scan & { payload?: string }>();
  const keepFirst = (next: typeof scan) => setScan((first) => first ?? next);
  const rescan = () => setScan(undefined);
  useEffect(() => {
    if (scan) haptics.play(scan.ok ? 'success' : 'error');
  }, [haptics, scan]);

  if (!scan) {
    return (
      <Viewfinder
        passport={passport}
        onPassport={setPassport}
        onBarcode={(payload) => keepFirst({ ...scanOfBarcode(payload), payload })}
        onText={(lines) => keepFirst(scanOfText(lines, today(clock)))}
        onFailure={(reason) => keepFirst({ ok: false, reason })}
        onManual={onManual}
        onCancel={result.onCancel}
      />
    );
  }
  if (scan.ok) return <ScanResult scan={scan} payload={scan.payload} onRescan={rescan} {...result} />;

  const footer = (
    <>
      <Button label="Try again" onPress={rescan} />
      <Button label="Enter manually" variant="tinted" onPress={() => onManual(false)} />
    </>
  );
  return (
    <Screen title="Scan ID" onBack={result.onCancel} footer={footer}>
      <EmptyState
        icon={passport ? 'globe-outline' : 'barcode-outline'}
        tone="warning"
        title="Couldn’t read this ID"
        message={scan.reason}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
