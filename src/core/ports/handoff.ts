/** Hands the notary over to another app. The composers resolve to false where the device has none. */
export interface Handoff {
  call(number: string): Promise<boolean>;
  text(number: string): Promise<boolean>;
  mail(address: string, subject: string): Promise<boolean>;
  /** In the phone's own maps app, from where it is. */
  directions(address: string): Promise<boolean>;
  browse(url: string): Promise<void>;
  openDeviceSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  /** Never rejects. */
  clearClipboard(): Promise<void>;
}
