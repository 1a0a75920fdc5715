import * as z from 'zod';

import type { DeviceValue } from '@/core/model/journal';
import { useDeviceValue } from '@/providers/journal';

export const BIOMETRIC_LOCK: DeviceValue<boolean> = { name: 'biometric-lock', schema: z.boolean() };

export const useIsLockOn = (): boolean => useDeviceValue(BIOMETRIC_LOCK) ?? true;
