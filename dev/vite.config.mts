import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The `.web` suffixes select the browser builds of libraries. No project file has one.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
  root: `${import.meta.dirname}/preview`,
  plugins: [react()],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {host: '127.0.0.1', fs: {deny: ['.env', '**/.git/**', '**/phone-[1-9]/**']}},
  build: {outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 3000},
  logLevel: 'warn',
}));
