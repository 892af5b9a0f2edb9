import { mailMessage, pushMessage } from './deliveryJobs.js';

export const messagesFeature = { jobs: { pushMessage, mailMessage } };
