// Providers quote the recipient in their errors, and a job's error is both logged and stored.
async function sendWithRedactedErrors(adapter, payload, recipient) {
  try {
    return await adapter.send(payload);
  } catch (error) {
    throw new Error(error.message.replaceAll(recipient, '[recipient]'));
  }
}

export function sendMail({ mail }, message) {
  return sendWithRedactedErrors(mail, message, message.to);
}

export function sendPush({ push }, notification) {
  return sendWithRedactedErrors(push, notification, notification.token);
}
