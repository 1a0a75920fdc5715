import { wasmArgon2id } from './wasm';

self.onmessage = ({ data }: MessageEvent<Parameters<typeof wasmArgon2id>>) =>
  // Unlike a rejection, a reported error reaches the page.
  wasmArgon2id(...data).then((key) => self.postMessage(key), reportError);
