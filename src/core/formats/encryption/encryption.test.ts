import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';

import { argon2id } from '@noble/hashes/argon2';

import { checkArgon2 } from './check-argon2';
import { decryptEarlierKeys, encryptEarlierKeys } from './earlier-keys';
import { decrypt, encrypt } from './envelope';
import { journalKeysOf } from './keys';
import { passwordKeysOf } from './password-keys';
import { isNewer, unwrapKey, wrapKey } from './wrapped-key';
import { wasmArgon2id } from '../../../platform/browser/argon2id/wasm';
import { webCryptography } from '../../../platform/browser/cryptography';
import { fromBase64, toBase64, toHex } from '../../bytes';

const cryptography = { ...webCryptography, argon2id: wasmArgon2id };
const at = (time) => ({ cryptography, clock: { now: () => new Date(time) } });
const accountKey = new Uint8Array(32).fill(7);
const wrapping = new Uint8Array(32).fill(9);

describe('password keys', () => {
  test('match the example in docs/security.md, however the accent was typed', async () => {
    const keys = await passwordKeysOf(cryptography, 'ana@example.com', 'cafe\u0301 tulip river stone');
    expect(toHex(keys.loginSecret)).toBe('999ac8114a3bed4fe7aa128285241bbd497311efee64080ccdd407256f819849');
    expect(toHex(keys.wrapping)).toBe('69d82b271d2597dcb66d4d21139c1ecfc4ca21aa07a0e051e36996583b33cd79');
  });

  test('are two separate derivations of one stretched password', async () => {
    const stretched = new Uint8Array(32).fill(1);
    const calls = [];
    const spy = async (...call) => (calls.push(call) === 1 ? cryptography.argon2id(...call) : stretched);
    const keys = await passwordKeysOf({ ...cryptography, argon2id: spy }, 'ana@example.com', 'secret');

    const [, salt, cost] = calls[1];
    expect(toHex(salt)).toBe(createHash('sha256').update('sealbook/v1/salt/ana@example.com').digest('hex'));
    expect(cost).toEqual({ memoryKiB: 65_536, passes: 3, lanes: 1 });
    const derived = (label) => Buffer.from(hkdfSync('sha256', stretched, '', label, 32)).toString('hex');
    expect(toHex(keys.loginSecret)).toBe(derived('sealbook/v1/login'));
    expect(toHex(keys.wrapping)).toBe(derived('sealbook/v1/password-wrapping'));
  });

  test('a second implementation of Argon2id gives the known answer', async () => {
    const noble = async (password, salt, cost) =>
      argon2id(password, salt, { m: cost.memoryKiB, t: cost.passes, p: cost.lanes });
    await expect(checkArgon2({ argon2id: noble })).resolves.toBeUndefined();
  });

  test('a faulty Argon2id never sees the password', async () => {
    const faulty = vi.fn(async () => new Uint8Array(32));
    await expect(passwordKeysOf({ ...cryptography, argon2id: faulty }, 'a@b.co', 'secret')).rejects.toThrow(
      'Encryption isn’t working',
    );
    expect(faulty).toHaveBeenCalledTimes(1);
  });
});

describe('a wrapped key', () => {
  test('opens with plain AES-256-GCM, laid out as documented', async () => {
    const bytes = Buffer.from(await wrapKey(at(1_800_000_000_000), wrapping, accountKey), 'base64');
    expect([bytes.length, bytes[0], bytes.readBigUInt64BE(61)]).toEqual([69, 1, 1_800_000_000_000n]);
    const aes = createDecipheriv('aes-256-gcm', wrapping, bytes.subarray(1, 13))
      .setAAD(Buffer.from('sealbook/v1/account-key/1800000000000'))
      .setAuthTag(bytes.subarray(45, 61));
    expect(Buffer.concat([aes.update(bytes.subarray(13, 45)), aes.final()])).toEqual(Buffer.from(accountKey));
  });

  test('opens under no other key, nor with any byte changed', async () => {
    const wrapped = await wrapKey(at(5), wrapping, accountKey);
    expect(await unwrapKey(cryptography, wrapping, wrapped)).toEqual(accountKey);
    expect(await unwrapKey(cryptography, accountKey, wrapped)).toBeUndefined();
    for (const index of fromBase64(wrapped).keys()) {
      const changed = fromBase64(wrapped);
      changed[index] ^= 1;
      expect(await unwrapKey(cryptography, wrapping, toBase64(changed))).toBeUndefined();
    }
  });

  test('is newer than the one it replaces, even on a phone whose clock is behind', async () => {
    const first = await wrapKey(at('2030-01-01'), wrapping, accountKey);
    const second = await wrapKey(at('2001-01-01'), wrapping, accountKey, [first]);
    expect([isNewer(second, first), isNewer(first, second), isNewer(first, first)]).toEqual([
      true,
      false,
      false,
    ]);
    expect(isNewer(first, null)).toBe(true);
  });
});

describe('a new account key', () => {
  const [second, third] = [2, 3].map((byte) => new Uint8Array(32).fill(byte));
  const [as, plain] = [{ kind: 'entry', id: 'a' }, Uint8Array.of(1, 2, 3)];
  const contentOf = async (...keys) => (await journalKeysOf(cryptography, keys.pop(), keys)).content;
  const derived = (key, label) => Buffer.from(hkdfSync('sha256', key, '', `sealbook/v1/${label}`, 32));

  test('opens what each earlier one encrypted, and no earlier one opens what it does', async () => {
    const ages = await Promise.all([
      contentOf(accountKey),
      contentOf(accountKey, second),
      contentOf(accountKey, second, third),
    ]);
    for (const [written, writer] of ages.entries()) {
      const encrypted = await encrypt(writer, as, plain);
      const read = await Promise.all(ages.map((reader) => decrypt(reader, as, encrypted).catch(() => null)));
      expect(read).toEqual(ages.map((_, age) => (age >= written ? plain : null)));
    }
  });

  test('is named in its ciphertexts, laid out as documented, while the first key writes version 1', async () => {
    expect((await encrypt(await contentOf(accountKey), as, plain))[0]).toBe(1);

    const bytes = Buffer.from(await encrypt(await contentOf(accountKey, second), as, plain));
    const proofHash = createHash('sha256')
      .update(derived(second, 'owner-proof').toString('hex'))
      .digest('hex');
    expect(bytes.subarray(0, 5).toString('hex')).toBe(`02${proofHash.slice(0, 8)}`);
    const aes = createDecipheriv('aes-256-gcm', derived(second, 'content'), bytes.subarray(5, 17))
      .setAAD(Buffer.from('sealbook/v2/entry/a'))
      .setAuthTag(bytes.subarray(-16));
    expect([...aes.update(bytes.subarray(17, -16)), ...aes.final()]).toEqual([...plain]);
  });

  test('alone opens the list of earlier keys', async () => {
    const encrypted = await encryptEarlierKeys(cryptography, third, [accountKey, second]);
    expect(await decryptEarlierKeys(cryptography, third, encrypted)).toEqual([accountKey, second]);
    await expect(decryptEarlierKeys(cryptography, second, encrypted)).rejects.toThrow();
  });
});
