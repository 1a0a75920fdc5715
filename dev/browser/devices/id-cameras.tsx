import { prepareZXingModule } from 'barcode-detector';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { barcodeCamera as webcam } from '@/platform/phone/barcode-camera';
import type {
  BarcodeCamera,
  BarcodeViewProps,
  SystemScanner,
  TextCameraProps,
} from '@/providers/device-views';

import { switches } from '../switches';

// Left alone, the decoder fetches itself from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

interface Lens {
  scanning?: 'barcode' | 'text';
  /** A sample barcode, which waits until a scanner reads it. */
  held?: string;
  /** A sample's lines of text, which wait until a picture is taken. */
  page?: string[];
}

export const lens = createStore<Lens>(() => ({}));

/** Has no screen of its own, so the app shows what lies beneath Apple's scanner. */
const sampleScanner: SystemScanner = {
  open: async () => lens.setState({ scanning: 'barcode' }),
  watch: (onRead) =>
    lens.subscribe(({ held }) => {
      if (held === undefined) return;
      lens.setState({ held: undefined });
      onRead(held);
    }),
  close: () => lens.setState({ scanning: undefined }),
};

/** The real camera view where the computer has a camera, and sample licenses either way. */
function SampleFedView(props: BarcodeViewProps) {
  const [hasWebcam, setHasWebcam] = useState(false);
  const read = useEffectEvent(props.onRead);
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (switches.getState().camera === 'broken') return void fail();
    void webcam.requestPermission().then(setHasWebcam);
    const stopWatching = sampleScanner.watch((payload) => read(payload));
    void sampleScanner.open();
    return () => {
      stopWatching();
      sampleScanner.close();
    };
  }, []);

  return hasWebcam && <webcam.View {...props} />;
}

export const barcodeCamera: BarcodeCamera = {
  requestPermission: async () => switches.getState().camera !== 'denied',
  get systemScanner() {
    return switches.getState().camera === 'system' ? sampleScanner : undefined;
  },
  View: SampleFedView,
};

async function readSample() {
  const { page = [] } = lens.getState();
  lens.setState({ page: undefined });
  return page;
}

/** A browser has no recognizer, so this sees only the samples. */
export function TextCamera({ onReady, onFailure }: TextCameraProps) {
  const start = useEffectEvent(() =>
    switches.getState().camera === 'broken' ? onFailure() : onReady(readSample),
  );
  useEffect(() => {
    start();
    lens.setState({ scanning: 'text' });
    return () => lens.setState({ scanning: undefined });
  }, []);
  return null;
}
