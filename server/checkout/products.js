/**
 * A product is whatever a feature sells. It refuses by throwing an ApiError.
 *
 * name, refType, channel   `refType` is pass, order or table; `channel` is app, pos or door.
 * quoteField, quoteSchema  Guest products only: POST /quotes goes to the product whose `quoteField`
 *                          is in the body.
 * staffRole                Staff products only, which call createQuote from a route of their own.
 * price(db, { input, user, now })
 *   Returns `{ event, basket, lines, fees?, tip?, credit?, refId? }`. `basket` is private JSON for the
 *   product's own use; `lines` is `[{ name, quantity, unitPrice }]` and goes on the receipt.
 * hold?(tx, { quote, until })
 *   Reserves the goods at quote time, and again at checkout with a later `until`.
 * recheck(db, { quote, event, user, now })
 *   Runs at checkout, before any money moves.
 * fulfil(tx, { quote, event, payment })
 *   Creates the goods, with `quote.refId` as their id. If it throws, the charge is refunded.
 * describe?(db, { quote, event, payment, user, now })
 *   Returns the goods for the confirm reply, matching `replyFields`, an object of zod schemas.
 * reverse?(tx, { event, reason, actorId })
 *   Refunds every unused item of a cancelled event without messaging anyone, and returns the ids of
 *   the users to tell.
 */
export function getProduct({ products }, quote) {
  return products.find((product) => product.name === quote.product);
}
