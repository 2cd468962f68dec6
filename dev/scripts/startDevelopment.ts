import { networkInterfaces } from 'node:os';

import { buildServer } from '../backend/buildServer';
import { createDatabaseIfMissing, getDatabaseUrl, insertNotice } from '../backend/database';
import { PREVIEW_API_PATH, startPreviewServer } from '../backend/startPreviewServer';
import { startServer } from '../backend/startServer';
import { startSmtpSink } from '../backend/startSmtpSink';
import { seedDemoData } from '../sampleData/seedDemoData';
import { PORTS, runScript } from './runScript';
import { bindLifetime, startMetro, startPreviewMetro } from './startMetro';

/** The address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.DEV_HOST ?? lanInterface?.address ?? 'localhost';
}

async function startBackend(): Promise<string> {
  // This comes before the build, so that an unreachable PostgreSQL is reported at once.
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const smtpSink = await startSmtpSink(PORTS.smtp, ({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
  );
  const server = await startServer({
    binaryPath: buildServer(),
    databaseUrl,
    host: '0.0.0.0',
    port: PORTS.api,
    smtpUrl: smtpSink.url,
  });
  bindLifetime(server.process);

  await seedDemoData({
    apiUrl: server.apiUrl,
    publishNotice: (notice) => insertNotice(databaseUrl, notice),
  }).catch((error: Error) => console.warn(`The demo data was not updated: ${error.message}`));
  return server.apiUrl;
}

runScript(async () => {
  const apiUrl = await startBackend();
  const lanHost = getLanHost();
  const lanApiUrl = `http://${lanHost}:${PORTS.api}`;
  await Promise.all([
    startPreviewMetro(PORTS.previewMetro, { EXPO_PUBLIC_API_URL: PREVIEW_API_PATH }),
    startMetro({
      port: PORTS.phoneMetro,
      expoArguments: [],
      environment: { EXPO_PUBLIC_API_URL: lanApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
      stdio: 'inherit',
    }),
  ]);
  const preview = await startPreviewServer(PORTS.preview, apiUrl, {
    metroUrl: `http://127.0.0.1:${PORTS.previewMetro}`,
  });
  return {
    'Browser preview': preview.url,
    'Phone (Metro)': `exp://${lanHost}:${PORTS.phoneMetro}`,
    API: lanApiUrl,
    Mail: 'printed in this terminal',
  };
});
