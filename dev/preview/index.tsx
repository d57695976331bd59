import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {useThemeStore} from '../../src/store/themeStore';
import {createPreviewAdapters} from './adapters';
import {applyLaunchOptions} from './launchOptions';
import './page.css';
import {Panel} from './panel/Panel';
import './polyfills';

const DEV_API_URL = 'http://127.0.0.1:8000';

async function startPreview(): Promise<void> {
  const options = new URLSearchParams(window.location.search);
  const adapters = createPreviewAdapters(options.get('apiUrl') ?? DEV_API_URL);
  window.adapters = adapters;
  window.setNightMode = isNightMode => useThemeStore.setState({isNightMode});

  if (options.get('panel') !== 'off') {
    createRoot(document.querySelector('#panel')!).render(
      <Panel adapters={adapters} />,
    );
  }
  await applyLaunchOptions(adapters);
  createRoot(document.querySelector('#app')!).render(
    <App adapters={adapters} />,
  );
}

startPreview();
