import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { AndroidDatePicker } from '@/components/ui/AndroidDatePicker';
import { IosDatePicker } from '@/components/ui/IosDatePicker';
import '@/entry/backgroundRefresh';
import { loadProductionDependencies } from '@/entry/productionDependencies';
import { eraseEncryptedDatabase } from '@/platform/database';

void SplashScreen.preventAutoHideAsync();

function ProductionApp() {
  return (
    <App
      loadDependencies={loadProductionDependencies}
      eraseDatabase={eraseEncryptedDatabase}
      DatePicker={Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker}
    />
  );
}

registerRootComponent(ProductionApp);
