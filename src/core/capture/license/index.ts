import { readDataElements } from './data-elements';
import { readHeader } from './header';
import { holdsMagneticTracks, readMagneticTracks } from './magnetic-tracks';
import { NOT_A_LICENSE, type LicenseReading } from './reading';

/** The most that a PDF417 symbol holds. */
const LONGEST_BARCODE = 2_710;

/** Reads the barcode on the back of a driver's license or state ID: all of it, or none. Never throws. */
export function parseLicenseBarcode(payload: string): LicenseReading {
  if (payload.length > LONGEST_BARCODE) return NOT_A_LICENSE;
  const text = payload.trimStart();
  if (holdsMagneticTracks(text)) return readMagneticTracks(text);
  const header = readHeader(text);
  return header ? readDataElements(header) : NOT_A_LICENSE;
}
