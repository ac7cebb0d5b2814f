import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { AppConfig } from '../../src/device/types';
import { loadFonts } from './loadFonts';
import { createBrowserDevice } from './standIns/createBrowserDevice';

const config: AppConfig = {
  defaultServerUrl: `${window.location.origin}/api`,
  allowsHttp: true,
};

async function renderApp(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  const [device] = await Promise.all([createBrowserDevice(), loadFonts()]);
  createRoot(rootElement).render(<App device={device} config={config} />);
}

void renderApp();
