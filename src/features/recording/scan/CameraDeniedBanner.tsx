import { Banner } from '@/design';
import { usePhone } from '@/providers/services';

/** Heads the manual form when it opened because the camera was denied. */
export function CameraDeniedBanner() {
  const { handoff } = usePhone();
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      title="Camera access is off"
      message="Sealbook needs the camera to scan an ID. You can type the details instead."
      action={{ label: 'Open settings', onPress: () => void handoff.openDeviceSettings() }}
    />
  );
}
