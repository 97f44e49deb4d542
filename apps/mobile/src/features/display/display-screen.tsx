import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Loaded } from '../../data';
import { holdScreen } from '../../device/room-screen';
import { goBack, Screen } from '../../ui';
import { useFloorView } from '../floor';
import { Board } from './board';

export function DisplayScreen(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useFloorView(tournamentId);
  useEffect(() => holdScreen(true), []);
  if (!query.data) {
    return (
      <Screen title="Display">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <View style={{ flex: 1 }}>
      <StatusBar hidden />
      <Board night={query.data} />
      <Pressable
        role="button"
        aria-label="Close the display"
        style={StyleSheet.absoluteFill}
        onPress={() => goBack(`/tournaments/${tournamentId}/clock`)}
      />
    </View>
  );
}
