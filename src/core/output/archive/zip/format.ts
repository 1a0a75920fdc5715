// These, and the offsets in the reader and writer, are from PKWARE's APPNOTE.

export const HEADER = 0x04034b50;
export const DESCRIPTOR = 0x08074b50;
export const LISTING = 0x02014b50;
export const END = 0x06054b50;
export const END_64 = 0x06064b50;
export const END_64_LOCATOR = 0x07064b50;

export const [ENCRYPTED, HAS_DESCRIPTOR] = [0x01, 0x08];
export const [STORED, DEFLATED] = [0, 8];
export const [ZIP64_FIELD, UNICODE_PATH_FIELD] = [0x0001, 0x7075];
export const [MAX_16, MAX_32] = [0xffff, 0xffffffff];
