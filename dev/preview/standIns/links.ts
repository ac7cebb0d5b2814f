import type { Links } from '../../../src/device/links';

function getFragmentUrl(): string | null {
  return window.location.hash.slice(1) || null;
}

/** The page's fragment stands in for an incoming URL: `/#hearthleaf://path`. */
export const links: Links = {
  getInitialUrl: () => Promise.resolve(getFragmentUrl()),
  subscribe(listener) {
    function notifyListener(): void {
      const url = getFragmentUrl();
      if (url) {
        listener(url);
      }
    }
    window.addEventListener('hashchange', notifyListener);
    return () => window.removeEventListener('hashchange', notifyListener);
  },
  openExternalUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
