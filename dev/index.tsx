import 'expo';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';
import { addMissingBrowserApis } from './preview/browserApis';
import { createPreview } from './preview/createPreview';

const DEFAULT_SERVER_URL = 'http://localhost:4000';

async function startPreview(): Promise<void> {
  addMissingBrowserApis();
  const serverUrl = new URLSearchParams(location.search).get('api') ?? DEFAULT_SERVER_URL;
  const [preview] = await Promise.all([
    createPreview(new URL(serverUrl).origin),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);

  // Skia reads CanvasKit when it is first imported, so the app loads only now.
  const { mountPreview } = await import('./preview/mountPreview');
  mountPreview(preview);
}

void startPreview();
