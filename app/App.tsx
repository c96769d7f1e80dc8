import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DatePickerContext, type DatePickerProps } from '@/components/ui/DatePickerContext';
import { ToastHost } from '@/components/ui/ToastHost';
import { i18n } from '@/locales/i18n';
import { AutomaticTasks } from './startup/AutomaticTasks';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { LockGate } from './startup/LockGate';
import { ProfileGate } from './startup/ProfileGate';
import { StartupGate, type StartupProps } from './startup/StartupGate';

interface Props extends StartupProps {
  DatePicker: ComponentType<DatePickerProps>;
}

/** `children` are drawn over every screen. */
export function App({ DatePicker, children, ...startupProps }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DatePickerContext value={{ DatePicker }}>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <StartupGate {...startupProps}>
                <LockGate>
                  <ProfileGate />
                </LockGate>
                <AutomaticTasks />
                {children}
              </StartupGate>
            </ErrorBoundary>
            <ToastHost />
          </DatePickerContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
