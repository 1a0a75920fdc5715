/** An archive may be opened when nothing else of Sealbook is left, so it explains itself. */
export const readmeText = (verifyAt: string): string => `A NOTARY'S JOURNAL, EXPORTED FROM SEALBOOK

This archive is not encrypted. It holds signers' personal details, so keep it
as you would a paper journal.

TO READ IT

Unzip it and open readable/index.html in any browser, or readable/acts.csv in a
spreadsheet. Anyone can edit those, so verify the archive before relying on them.

TO VERIFY IT

Open this address and choose the ZIP file. It needs no sign-in, and uploads
nothing. It checks the records, images, pages, spreadsheet and this file.

  ${verifyAt}

Make sure that the address is really Sealbook's, as a forger could give another.
Or, in Sealbook's source code, run

  npm run verify -- ARCHIVE.zip --key server-key.json

Get server-key.json from the Sealbook server, or from someone you trust. A key
that came with the archive would prove nothing, so none is in it.

WHAT IS IN IT

  archive.json  The format's version, and the server's signed receipt.
  records/      Each entry and correction, one to a line, exactly as recorded.
  ledger/       On the same line of the same file name: its place in the order.
  images/       In the folder of the same name: signatures, prints and ID photos.
  superseded/   Only if the server once lost records, as when it is restored
                from a backup, and they were sent again: their ledger lines from
                before. A receipt code on an earlier printout is found here.
  unsynced/     Records that the receipt does not cover, if there were any:
                the server had not received them, or had refused them.
  readable/     The copy for reading.

TO VERIFY IT WITHOUT SEALBOOK

Hashes are SHA-256, and all binary values are in hex. {...} is a JSON object of
those fields, with its keys sorted and no spaces (RFC 8785).

  1. A record's line, without its line feed, hashes to its ledger line's "hash".
  2. Each image hashes to the "sha256" beside its "key" in a record.
  3. "position" counts every line from 1, and "seq" counts the entries from 1.
  4. "link" is the hash of the previous link's 32 bytes (zeros at first),
     followed by {hash, id, kind, position, receivedAt, seq}.
  5. The last line's "position" and "link" are the receipt's.
  6. The receipt's "signature" is the server's Ed25519 signature of
     {keyId, link, notaryId, position}.
`;
