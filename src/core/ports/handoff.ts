/** Hands the notary over to another app. The composers resolve to false where the device has none. */
export interface Handoff {
  call(number: string): Promise<boolean>;
  text(number: string): Promise<boolean>;
  mail(address: string, subject: string): Promise<boolean>;
  browse(url: string): Promise<void>;
  openDeviceSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  /** Never rejects. */
  clearClipboard(): Promise<void>;
}
