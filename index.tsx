import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '@/app/App';
import { SystemDatePicker } from '@/components/ui/SystemDatePicker';
import '@/entry/backgroundRefresh';
import { loadProductionDependencies } from '@/entry/productionDependencies';
import { eraseEncryptedDatabase } from '@/platform/database';

void SplashScreen.preventAutoHideAsync();

function ProductionApp() {
  return (
    <App
      loadDependencies={loadProductionDependencies}
      eraseDatabase={eraseEncryptedDatabase}
      DatePicker={SystemDatePicker}
    />
  );
}

registerRootComponent(ProductionApp);
