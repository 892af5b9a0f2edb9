import { randomUUID } from 'node:crypto';
import { calculatePercentage } from '../../rules/money.js';
import { getUserRoom } from '../core/rooms.js';
import { generateCode, generateToken } from '../core/secrets.js';
import { sql } from '../core/sql.js';

export function generatePassSecrets({ compDrinks }) {
  return {
    qrSecret: generateToken(),
    code: generateCode(),
    compCode: compDrinks > 0 ? generateCode() : null,
  };
}

/**
 * Inserts `quantity` passes at commit and returns their ids; it does not touch stock. A door pass
 * has no `passTypeId` and is created used, by passing `scannedBy` and its `originId`.
 */
export async function issuePasses(tx, { event, quantity, firstId = randomUUID(), ...fields }) {
  const {
    passTypeId = null,
    userId = null,
    paymentId = null,
    kind = 'cover',
    compDrinks = 0,
  } = fields;
  const {
    unitPrice = 0,
    unitFee = 0,
    promoterId = null,
    commissionPct = 0,
    scannedBy = null,
  } = fields;
  const passes = Array.from({ length: quantity }, (_value, index) => ({
    id: index === 0 ? firstId : randomUUID(),
    ...generatePassSecrets({ compDrinks }),
  }));
  await tx.executeAtCommit(sql`
    insert into passes (id, qr_secret, code, comp_code, venue_id, event_id, pass_type_id, user_id,
      payment_id, kind, price_paid, fee, promoter_id, commission_pct, commission, comp_drinks,
      comps_remaining, status, scanned_by, scanned_at, origin_id, created_at, event_ends_at)
    select secrets.*, ${event.venueId}, ${event.id}, ${passTypeId}, ${userId}, ${paymentId}, ${kind},
      ${unitPrice}, ${unitFee}, ${promoterId}, ${commissionPct},
      ${calculatePercentage(unitPrice, commissionPct)}, ${compDrinks}, ${compDrinks},
      ${scannedBy ? 'used' : 'active'}, ${scannedBy}, ${scannedBy ? tx.now : null},
      ${fields.originId ?? null}, ${tx.now}, (select ends_at from events where id = ${event.id})
    from json_to_recordset(${JSON.stringify(passes)})
      as secrets (id uuid, "qrSecret" text, code text, "compCode" text)`);
  if (userId) tx.sendHint(getUserRoom(userId), 'wallet');
  return passes.map((pass) => pass.id);
}
