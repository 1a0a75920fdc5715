import { router } from 'expo-router';

export const openEntry = (id: string): void => router.navigate({ pathname: '/entry/[id]', params: { id } });
