import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { csvResponse, sendCsv } from '../core/csv.js';
import { dateSchema } from '../core/schemas.js';
import { getAnalytics } from './analytics.js';
import { CSV_ROW_BUILDERS } from './csvExports.js';
import { getNightReport } from './nightReport.js';
import { getOverview } from './overview.js';
import { loadReportScope } from './reportScope.js';
import { analyticsReply, nightReportReply, overviewReply, scopeQuery } from './schemas.js';

function registerReportRoutes(app, context) {
  const { db } = context;
  const access = allowStaff('venues');

  app.get('/venues/:id/overview', {
    config: { access },
    schema: {
      summary: "Get tonight's live figures and the setup steps",
      response: { 200: overviewReply },
    },
    handler: ({ params }) => getOverview(context, params.id),
  });

  app.get('/venues/:id/analytics', {
    config: { access },
    schema: {
      summary: 'Get the charts for a range of nights or one event',
      querystring: scopeQuery,
      response: { 200: analyticsReply },
    },
    handler: async ({ params, query }) =>
      getAnalytics(db, await loadReportScope(context, params.id, query)),
  });

  app.get('/venues/:id/night-report', {
    config: { access },
    schema: {
      summary: 'Account for one night',
      querystring: z.object({ night: dateSchema }),
      response: { 200: nightReportReply },
    },
    handler: async ({ params, query: { night } }) =>
      getNightReport(db, await loadReportScope(context, params.id, { from: night, to: night })),
  });

  for (const [exportName, buildRows] of Object.entries(CSV_ROW_BUILDERS)) {
    app.get(`/venues/:id/exports/${exportName}`, {
      config: { access, rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: {
        summary: `Export ${exportName} as CSV`,
        querystring: scopeQuery,
        response: csvResponse,
      },
      async handler({ params, query }, reply) {
        const scope = await loadReportScope(context, params.id, query);
        return sendCsv(reply, `${exportName}.csv`, await buildRows(db, scope));
      },
    });
  }
}

export const reportsFeature = { routes: [registerReportRoutes] };
