import { OPTIONAL_SIGN_IN, PUBLIC } from '../core/access.js';
import { createListSchema } from '../core/schemas.js';
import { getEventDetail } from './eventDetail.js';
import { listFeed, listFilterOptions } from './feed.js';
import { eventDetailReply, feedItemReply, feedQuery, filterOptionsReply } from './schemas.js';

function registerDiscoveryRoutes(app, context) {
  app.get('/events', {
    config: { access: PUBLIC },
    schema: {
      summary: "List tonight's or upcoming events",
      querystring: feedQuery,
      response: { 200: createListSchema(feedItemReply) },
    },
    handler: ({ query }) => listFeed(context, query),
  });

  app.get('/event-filters', {
    config: { access: PUBLIC },
    schema: {
      summary: 'List the cities and genres that have events',
      response: { 200: filterOptionsReply },
    },
    handler: () => listFilterOptions(context),
  });

  app.get('/events/:id', {
    config: { access: OPTIONAL_SIGN_IN },
    schema: {
      summary: 'Get an event with its passes and tables',
      response: { 200: eventDetailReply },
    },
    handler: ({ user, params }) =>
      getEventDetail(context, { eventId: params.id, userId: user?.id }),
  });
}

export const discoveryFeature = { routes: [registerDiscoveryRoutes] };
