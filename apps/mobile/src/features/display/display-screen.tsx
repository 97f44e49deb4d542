import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LoadedScreen } from '../../data';
import { holdScreen } from '../../device/room-screen';
import { goBack } from '../../ui';
import { useFloorView } from '../floor';
import { Board } from './board';
import { Ticker } from './ticker';

export function DisplayScreen(): ReactNode {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  useEffect(() => holdScreen(true), []);
  return (
    <LoadedScreen title="Display" query={useFloorView(tournamentId)}>
      {(night) => (
        <View style={{ flex: 1 }}>
          <StatusBar hidden />
          <Board night={night} footer={<Ticker moves={night.entries} />} />
          <Pressable
            role="button"
            aria-label="Close the display"
            style={StyleSheet.absoluteFill}
            onPress={() => goBack(`/tournaments/${tournamentId}/clock`)}
          />
        </View>
      )}
    </LoadedScreen>
  );
}
