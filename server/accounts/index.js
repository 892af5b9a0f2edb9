import { registerAuthRoutes } from './authRoutes.js';
import { registerProfileRoutes } from './profileRoutes.js';
import { deleteExpiredSignInCodes, sendSignInCode } from './signInCodes.js';

export const accountsFeature = {
  routes: [registerAuthRoutes, registerProfileRoutes],
  jobs: { sendSignInCode },
  sweeps: [deleteExpiredSignInCodes],
};
