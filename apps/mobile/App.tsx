import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { DialogHost, ToastHost } from './src/components/kit';
import './src/i18n';
import { RaceGate } from './src/navigation/RaceGate';
import { launch } from './src/services/launch';
import { queryClient } from './src/services/queryClient';
import { FONT_FILES } from './src/theme/fonts';

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(launch, []);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <CrashBoundary>
              <RaceGate />
            </CrashBoundary>
            <DialogHost />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
