import { router } from 'expo-router';

export const openJob = (id: string): void => router.navigate(`/business/job/${id}`);
export const openClient = (id: string): void => router.navigate(`/business/client/${id}`);
