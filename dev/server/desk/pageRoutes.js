import { readFile } from 'node:fs/promises';
import { sql } from '../../../server/core/sql.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/catalog.js';

function createFileHandler(fileName, mimeType) {
  return async (_request, reply) =>
    reply.type(mimeType).send(await readFile(new URL(fileName, import.meta.url)));
}

export async function registerDeskPage(app, { standIns }) {
  app.get('/', createFileHandler('page.html', 'text/html'));
  app.get('/page.js', createFileHandler('page.js', 'text/javascript'));

  // Lists only the logins that exist, which is none without demo data.
  app.get('/logins', async () => {
    const logins = Object.values(DEMO_LOGINS);
    const users = await standIns.db.queryRows(
      sql`select email from users where email = any(${logins.map((login) => login.email)})`,
    );
    return {
      password: DEMO_PASSWORD,
      logins: logins.filter((login) => users.some((user) => user.email === login.email)),
    };
  });
}
