import { z } from 'zod';
import { dateSchema, idSchema } from '../core/schemas.js';
import { eventSummaryReply } from '../events/eventSummary.js';
import { MONEY_FIELDS } from './nightReport.js';

function createFiguresSchema(numberFieldNames, otherFields) {
  return z.object({
    ...otherFields,
    ...Object.fromEntries(numberFieldNames.map((name) => [name, z.number()])),
  });
}

export const scopeQuery = z
  .object({ from: dateSchema, to: dateSchema, eventId: idSchema })
  .partial();

export const overviewReply = z.object({
  night: z.string(),
  latestEventNight: z.string().nullable(),
  capacity: z.number(),
  stuckRefundCount: z.number(),
  setup: z.object({
    eventId: z.string().nullable(),
    hasPassType: z.boolean(),
    hasPublished: z.boolean(),
    hasMenu: z.boolean(),
    hasStaff: z.boolean(),
  }),
  tonight: z.array(
    createFiguresSchema(['inside', 'waitlistLength', 'openOrderCount', 'revenue'], {
      event: eventSummaryReply,
    }),
  ),
});

const averageOrderValue = z.number().nullable();

export const analyticsReply = z.object({
  from: z.string(),
  to: z.string(),
  currency: z.string(),
  totals: createFiguresSchema(['revenue', 'entryCount', 'passCount', 'orderCount'], {
    averageOrderValue,
  }),
  nights: z.array(
    createFiguresSchema(['revenue', 'orderCount'], { night: z.string(), averageOrderValue }),
  ),
  entriesPerHour: z.array(createFiguresSchema(['entryCount'], { hour: z.string() })),
  passMix: z.array(createFiguresSchema(['passCount', 'sales'], { kind: z.string() })),
  promoterSales: z.array(
    createFiguresSchema(['sold', 'sales', 'earned'], {
      membershipId: z.string(),
      name: z.string(),
    }),
  ),
  lineLosses: z.array(
    createFiguresSchema(['leftCount', 'noShowCount'], {
      hour: z.string(),
      waitMinutes: z.number().nullable(),
    }),
  ),
});

export const nightReportReply = createFiguresSchema(
  ['entryCount', 'compCount', 'creditSpent', 'commission'],
  {
    night: z.string(),
    venueName: z.string(),
    currency: z.string(),
    events: z.array(z.object({ id: z.string(), title: z.string() })),
    totals: createFiguresSchema(MONEY_FIELDS),
    categories: z.array(createFiguresSchema(MONEY_FIELDS, { category: z.string() })),
    tenders: z.array(createFiguresSchema(MONEY_FIELDS, { tender: z.string() })),
    staff: z.array(
      createFiguresSchema([...MONEY_FIELDS, 'cash'], { staffId: z.string(), name: z.string() }),
    ),
  },
);
