import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseLicenseBarcode, type LicenseReading } from '@/core/capture/license';
import type { Template } from '@/core/model/template';
import type { ScanDetails } from '@/core/rules/draft/identity';
import { Button, EmptyState, ModalLayer, Screen, useDialogKeys } from '@/design';
import { usePhone } from '@/providers/services';

import { ScanResult } from './ScanResult';
import { Viewfinder } from './Viewfinder';

const NO_CAMERA: LicenseReading = {
  ok: false,
  reason: 'The camera didn’t start. Another app may be using it.',
};

interface ScanIdProps {
  template: Template;
  /** For an expired ID, this is also the notary's confirmation. */
  onAccept(id: ScanDetails): void;
  onManual(cameraDenied: boolean): void;
  onCancel(): void;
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

function ScanStep({ template, onAccept, onManual, onCancel }: ScanIdProps) {
  const { haptics } = usePhone();
  const [reading, setReading] = useState<LicenseReading>();
  const rescan = () => setReading(undefined);
  useEffect(() => {
    if (reading) haptics.play(reading.ok ? 'success' : 'error');
  }, [haptics, reading]);

  if (!reading) {
    return (
      <Viewfinder
        onRead={(payload) => setReading((first) => first ?? parseLicenseBarcode(payload))}
        onFailure={() => setReading(NO_CAMERA)}
        onDenied={() => onManual(true)}
        onManual={() => onManual(false)}
        onCancel={onCancel}
      />
    );
  }
  if (reading.ok) {
    return (
      <ScanResult
        license={reading}
        template={template}
        onAccept={onAccept}
        onRescan={rescan}
        onCancel={onCancel}
      />
    );
  }

  const footer = (
    <>
      <Button label="Try again" onPress={rescan} />
      <Button label="Enter manually" variant="tinted" onPress={() => onManual(false)} />
    </>
  );
  return (
    <Screen title="Scan ID" onBack={onCancel} footer={footer}>
      <EmptyState
        icon="barcode-outline"
        tone="warning"
        title="Couldn’t read this ID"
        message={reading.reason}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
