import { router } from 'expo-router';
import { MessageCircle } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { CountedIconButton } from '../../ui';
import { useLobby } from './use-lobby';

export function ChatButton({ tournamentId }: { tournamentId: string }): ReactNode {
  const unread = useLobby(tournamentId)?.unread ?? 0;
  return (
    <CountedIconButton
      label="Lobby chat"
      icon={MessageCircle}
      unread={unread}
      onPress={() => router.push(`/tournaments/${tournamentId}/chat`)}
    />
  );
}
