import { mailMessage, pushMessage } from './deliveryJobs.js';
import { deleteUserMessages } from './inbox.js';
import { registerMessageRoutes } from './routes.js';

export const messagesFeature = {
  routes: [registerMessageRoutes],
  jobs: { pushMessage, mailMessage },
  onAccountDeleted: deleteUserMessages,
};
