import { extractSignInCode } from './client/accounts.js';

export function printSignInCode(mail) {
  const code = extractSignInCode(mail);
  if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
}
