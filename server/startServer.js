import { buildServer } from './buildServer.js';
import { createSmtpMail } from './core/mail.js';
import { readSettings, SettingsError } from './core/settings.js';
import { registerShutdownHandlers } from './core/shutdown.js';
import { PRODUCTION_WEB_DIRECTORY, registerWebApp } from './http/webApp.js';

function readSettingsOrExit() {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
}

/**
 * Runs the production server until SIGTERM or SIGINT. Both adapters are optional. `paymentOrigins`
 * lists the hosts that a provider's payment sheet loads from in the web app.
 */
export async function startServer({ billing, push, paymentOrigins } = {}) {
  const settings = readSettingsOrExit();
  const mail = createSmtpMail(settings);
  const clock = { now: () => new Date() };
  const { app } = await buildServer({ settings, services: { clock, mail, billing, push } });
  app.register(registerWebApp, { webDirectory: PRODUCTION_WEB_DIRECTORY, paymentOrigins });
  registerShutdownHandlers({
    log: app.log,
    async close() {
      await app.close();
      mail.close();
    },
  });
  await app.listen({ port: settings.port, host: settings.host });
}
