import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const serverUrl = process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8000';

// Libraries ship their browser implementations as `.web.*` files. The app has none.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...baseExtensions.map((extension) => `.web${extension}`),
  ...baseExtensions,
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY ?? '../../node_modules/.vite',
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Vite's default includes `jsnext:main`, which gives moment and its locales separate instances.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    outDir: '../../output/preview',
    emptyOutDir: true,
    // Unminified code keeps the stack traces of end-to-end tests readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    // The server sends no CORS headers, so the browser reaches it on the preview's own origin.
    proxy: {
      '/api/': {
        target: serverUrl,
        changeOrigin: true,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  },
}));
