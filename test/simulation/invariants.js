import {
  listDoubleAdmissions,
  listEntryCountMismatches,
  listLostAcknowledgements,
  listPaymentsWithoutGoodsOrRefund,
  listProviderMismatches,
  listStockMismatches,
} from './recordInvariants.js';
import { listReportMismatches } from './reportInvariants.js';

const CHECK_BY_INVARIANT = {
  "The provider's charges and refunds equal our card records": listProviderMismatches,
  'Every charge has its goods or exactly one refund': listPaymentsWithoutGoodsOrRefund,
  'Sold matches the passes and nothing is oversold': listStockMismatches,
  'Nobody was admitted twice': listDoubleAdmissions,
  'Every entry spent a pass or a seat': listEntryCountMismatches,
  'Everything acknowledged is still there': listLostAcknowledgements,
  'Reports, exports and the promoter ledger agree': listReportMismatches,
};

/** Returns `[{ invariant, violations }]` for every invariant. Call it after finishNight. */
export async function checkInvariants(db, nights) {
  const results = [];
  for (const [invariant, listViolations] of Object.entries(CHECK_BY_INVARIANT)) {
    const violationLists = await Promise.all(nights.map((night) => listViolations(db, night)));
    results.push({ invariant, violations: violationLists.flat() });
  }
  return results;
}
