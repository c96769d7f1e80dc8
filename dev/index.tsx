import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { eraseBrowserDatabase } from './browser/database';
import { createPreview } from './browser/preview';
import { DevMenu } from './menu/DevMenu';

async function loadPreviewDependencies() {
  window.preview = await createPreview();
  return window.preview.dependencies;
}

function PreviewApp() {
  return (
    <App loadDependencies={loadPreviewDependencies} eraseDatabase={eraseBrowserDatabase} DatePicker={BrowserDatePicker}>
      <DevMenu />
    </App>
  );
}

registerRootComponent(PreviewApp);
