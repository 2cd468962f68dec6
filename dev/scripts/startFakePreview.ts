import { PORTS, runScript } from './runScript';
import { startPreviewMetro } from './startMetro';

runScript(async () => {
  await startPreviewMetro(PORTS.preview, { EXPO_PUBLIC_USE_FAKE_API: '1' });
  return { 'Browser preview': `http://localhost:${PORTS.preview}` };
});
