import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const scriptPathPattern = /\.(?:m?js|tsx?)$/;
const workletSourcePattern = /['"]worklet['"]|react-native-(?:reanimated|gesture-handler|worklets)/;

/** Runs the worklets Babel plugin, as Metro does, on the files that can contain a worklet. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: scriptPathPattern, code: workletSourcePattern },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
