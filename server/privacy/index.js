import { z } from 'zod';
import { userReply } from '../accounts/schemas.js';
import { SIGNED_IN } from '../core/access.js';
import { deleteAccount, previewDeletion } from './deleteAccount.js';
import { exportUserData } from './exportUserData.js';

const deletionPreviewReply = z.object({
  unusedPassCount: z.number(),
  openBookingCount: z.number(),
  solelyManagedVenues: z.array(z.object({ id: z.string(), name: z.string() })),
});

const exportReply = z.object({
  profile: userReply,
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});

function registerPrivacyRoutes(app, context) {
  app.get('/me/deletion-preview', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Show what deleting my account would affect',
      response: { 200: deletionPreviewReply },
    },
    handler: ({ user }) => previewDeletion(context, user.id),
  });

  app.delete('/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Delete my account', response: { 200: userReply } },
    handler: ({ user }) => deleteAccount(context, user),
  });

  app.get('/me/export', {
    config: { access: SIGNED_IN, rateLimit: { max: 30, timeWindow: '1 minute' } },
    schema: { summary: 'Download my data', response: { 200: exportReply } },
    handler: ({ user }) => exportUserData(context.db, user.id),
  });
}

export const privacyFeature = { routes: [registerPrivacyRoutes] };
