import type { Notification } from '@poker/contract';
import { router } from 'expo-router';

export const openNotification = ({ tournamentId }: Notification): void => router.push(`/tournaments/${tournamentId}`);
