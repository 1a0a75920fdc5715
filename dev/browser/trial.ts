import { openDatabaseAsync } from 'expo-sqlite';
import { connectionTo } from '@/platform/phone/sqlite-connection';
import { sqlite } from './devices/sqlite';
export const endTrialIn = async (d:number) => {};
(window as any).probe = { sqlite, raw: async () => connectionTo(await openDatabaseAsync('raw.db')) };
