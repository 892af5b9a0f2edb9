import { parse } from 'csv-parse/sync';
import { sql } from '../../server/core/sql.js';

function sumField(rows, fieldName) {
  return rows.reduce((sum, row) => sum + row[fieldName], 0);
}

// An exported amount has all of its currency's decimals, so without the point it is in minor units.
function sumCsvColumn(rows, columnName) {
  return rows.reduce((sum, row) => sum + Number(row[columnName].replace('.', '')), 0);
}

async function listAllPages(client, path) {
  let page = await client.get(path);
  const items = [...page.items];
  while (page.next) {
    page = await client.get(`${path}?cursor=${page.next}`);
    items.push(...page.items);
  }
  return items;
}

async function loadReports({ manager, promoter, venue, event, assignment }) {
  const range = `from=${event.night}&to=${event.night}`;
  async function loadCsv(exportName) {
    return parse(await manager.get(`/venues/${venue.id}/exports/${exportName}?${range}`), {
      bom: true,
      columns: true,
    });
  }
  return {
    nightReport: await manager.get(`/venues/${venue.id}/night-report?night=${event.night}`),
    analytics: await manager.get(`/venues/${venue.id}/analytics?${range}`),
    salesCsv: await loadCsv('sales'),
    commissionsCsv: await loadCsv('commissions'),
    dashboard: (await promoter.get('/promoter/events')).items[0],
    ledger: await listAllPages(promoter, `/assignments/${assignment.id}/ledger`),
  };
}

// Computed from the provider's ledger and the goods, without the tables that the reports sum.
function loadSourceTotals(db, { venue, commissionPct }) {
  return db.queryRow(sql`
    select
      (select coalesce(sum(c.amount - c.refunded), 0) from dev.charges c join quotes q on q.id::text = c.quote_id
        where q.venue_id = ${venue.id} and c.provider_ref is not null) as card_net,
      (select coalesce(sum(tip), 0) from orders where venue_id = ${venue.id} and status <> 'refunded') as tips,
      coalesce(sum(fee), 0) as fees,
      count(promoter_id) as promoted_pass_count,
      coalesce(sum(round(price_paid * ${commissionPct}::numeric / 100)) filter (where promoter_id is not null), 0)
        as commission
    from passes where venue_id = ${venue.id} and status <> 'refunded'`);
}

function collectSalesFigures(source, { nightReport, analytics, salesCsv }) {
  const { totals, categories, tenders } = nightReport;
  return {
    cardNet: {
      provider: source.cardNet,
      nightReport: tenders.find(({ tender }) => tender === 'card').net,
      csv: sumCsvColumn(
        salesCsv.filter((row) => row.Tender === 'card'),
        'Amount',
      ),
    },
    revenue: {
      nightReport: totals.revenue,
      chargesLessRefundsAndTips: totals.charged - totals.refunded - totals.tips,
      categories: sumField(categories, 'revenue'),
      tenders: sumField(tenders, 'revenue'),
      analytics: analytics.totals.revenue,
      analyticsNights: sumField(analytics.nights, 'revenue'),
      csv: sumCsvColumn(salesCsv, 'Revenue'),
    },
    fees: { passes: source.fees, nightReport: totals.fees, csv: sumCsvColumn(salesCsv, 'Fees') },
    tips: { orders: source.tips, nightReport: totals.tips, csv: sumCsvColumn(salesCsv, 'Tip') },
    tax: { nightReport: totals.tax, csv: sumCsvColumn(salesCsv, 'Tax') },
    entryCount: { nightReport: nightReport.entryCount, analytics: analytics.totals.entryCount },
  };
}

function collectPromoterFigures(
  source,
  { nightReport, analytics, commissionsCsv, dashboard, ledger },
) {
  const ledgerPasses = ledger.filter((entry) => entry.kind !== 'payout' && !entry.isRefunded);
  return {
    commission: {
      passes: source.commission,
      nightReport: nightReport.commission,
      analytics: sumField(analytics.promoterSales, 'earned'),
      csv: sumCsvColumn(commissionsCsv, 'Commission'),
      dashboard: dashboard.earned,
      ledger: sumField(ledgerPasses, 'amount'),
    },
    commissionOwed: {
      csv: sumCsvColumn(commissionsCsv, 'Owed'),
      dashboard: dashboard.owed,
      ledger: sumField(ledger, 'amount'),
    },
    promotedPassCount: {
      passes: source.promotedPassCount,
      analytics: sumField(analytics.promoterSales, 'sold'),
      csv: sumCsvColumn(commissionsCsv, 'Passes sold'),
      dashboard: dashboard.sold,
      ledger: ledgerPasses.length,
    },
  };
}

/** Returns the figures on which the provider, the reports and the promoter's ledger disagree. */
export async function listReportMismatches(db, night) {
  const source = await loadSourceTotals(db, night);
  const reports = await loadReports(night);
  const figures = {
    ...collectSalesFigures(source, reports),
    ...collectPromoterFigures(source, reports),
  };
  return Object.entries(figures)
    .filter(([, valueBySource]) => new Set(Object.values(valueBySource)).size > 1)
    .map(([figure, valueBySource]) => ({ figure, ...valueBySource }));
}
