import { prepareZXingModule } from 'barcode-detector';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { barcodeCamera as webcam } from '@/platform/phone/barcode-camera';
import type { BarcodeCamera, BarcodeViewProps } from '@/providers/device-views';

import { switches } from '../switches';

// Left alone, the decoder fetches itself from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

/** `held` is a sample barcode that waits in front of the lens until a scanner reads it. */
export const lens = createStore<{ scanning: boolean; held?: string }>(() => ({ scanning: false }));

/** The real camera view where the computer has a camera, and sample licenses either way. */
function SampleFedView(props: BarcodeViewProps) {
  const [hasWebcam, setHasWebcam] = useState(false);
  const held = useStore(lens, (state) => state.held);
  const read = useEffectEvent(props.onRead);
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (switches.getState().camera === 'broken') return void fail();
    void webcam.requestPermission().then(setHasWebcam);
    lens.setState({ scanning: true });
    return () => lens.setState({ scanning: false });
  }, []);

  useEffect(() => {
    if (held === undefined) return;
    lens.setState({ held: undefined });
    read(held);
  }, [held]);

  return hasWebcam && <webcam.View {...props} />;
}

export const barcodeCamera: BarcodeCamera = {
  requestPermission: async () => switches.getState().camera !== 'denied',
  View: SampleFedView,
};
