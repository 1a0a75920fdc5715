import { useSetting } from '@/providers/journal';

export const useStateCode = (): string => useSetting('profile')?.commission.state ?? '';
