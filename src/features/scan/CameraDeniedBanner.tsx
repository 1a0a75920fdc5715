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
      message="Sealbook needs the camera to scan an ID. Allow it in your phone’s settings, or enter the details below."
      action={{ label: 'Open settings', onPress: () => void handoff.openDeviceSettings() }}
    />
  );
}
