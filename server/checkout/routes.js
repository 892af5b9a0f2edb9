import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { allowOwner, SIGNED_IN } from '../core/access.js';
import { ValidationError } from '../core/errors.js';
import { confirmCheckout } from './confirmCheckout.js';
import { createQuote } from './quotes.js';
import { checkoutReply, confirmBody, createConfirmReply, quoteReply } from './schemas.js';
import { startCheckout } from './startCheckout.js';

export function registerCheckoutRoutes(app, context) {
  const guestProducts = context.products.filter((product) => product.quoteField);
  const selectProduct = (body) => guestProducts.find((product) => body[product.quoteField]);

  // Validating against the selected product, not the union, gives errors for its own fields.
  function validateQuoteBody(body) {
    const product = selectProduct(body);
    if (!product) return { error: new ValidationError({ body: 'Choose something to buy.' }) };
    return validatorCompiler({ schema: product.quoteSchema })(body);
  }

  app.post('/quotes', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Fix a basket and its price for 10 minutes',
      body: z.union(guestProducts.map((product) => product.quoteSchema)),
      response: { 200: quoteReply },
    },
    validatorCompiler: () => validateQuoteBody,
    handler: ({ user, body }) =>
      createQuote(context, { product: selectProduct(body), input: body, user }),
  });

  app.post('/quotes/:id/checkout', {
    config: { access: allowOwner('quotes') },
    schema: {
      summary: 'Recheck a quote and record its pending payment',
      response: { 200: checkoutReply },
    },
    handler: ({ user, params }) => startCheckout(context, { quoteId: params.id, user }),
  });

  app.post('/quotes/:id/confirm', {
    config: { access: allowOwner('quotes') },
    schema: {
      summary: 'Verify the payment with the provider and settle it',
      body: confirmBody,
      response: { 200: createConfirmReply(context.products) },
    },
    handler: ({ user, params, body }) =>
      confirmCheckout(context, { quoteId: params.id, providerRef: body.providerRef, user }),
  });
}
