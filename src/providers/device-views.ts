import type { ComponentType } from 'react';

// The ports that draw something. The rest are in core/ports.

export interface BarcodeViewProps {
  torch: boolean;
  /** Called for every frame that holds a PDF417 barcode, with its whole text. */
  onRead(payload: string): void;
  onFailure(): void;
}

/** Opens over the whole app, the lock included. Nothing tells when the notary swipes it away. */
export interface SystemScanner {
  /** Rejects on a phone that is too old for it. */
  open(): Promise<void>;
  watch(onRead: BarcodeViewProps['onRead']): () => void;
  close(): void;
}

export interface BarcodeCamera {
  requestPermission(): Promise<boolean>;
  /** Used in place of `View` wherever it opens. */
  systemScanner?: SystemScanner;
  /** Fills its parent. */
  View: ComponentType<BarcodeViewProps>;
}

/** Takes a picture and resolves to its lines of text, with no network. The picture is not kept. */
export type ReadText = () => Promise<string[]>;

/** Fills its parent. It needs the permission that `BarcodeCamera` requests. */
export interface TextCameraProps extends Omit<BarcodeViewProps, 'onRead'> {
  onReady(readText: ReadText): void;
}

/** Open for as long as it is rendered. Dates are in the device's time zone. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  onPick(value: Date): void;
  onCancel(): void;
}
