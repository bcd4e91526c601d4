/** Keeps the server's push token for this session equal to the phone's. */
export function createPushRegistration({ notifications, pushGateway }) {
  let latestToken = null;
  let registeredToken = null;

  async function registerToken() {
    if (!latestToken && (await notifications.isAllowed())) return notifications.requestToken();
    const token = latestToken;
    if (token === registeredToken) return;
    await pushGateway.register(token);
    registeredToken = token;
  }

  // After a failure, the next sync tries again.
  const syncToken = () => registerToken().catch(() => {});

  const unsubscribe = notifications.onToken((token) => {
    latestToken = token;
    syncToken();
  });
  return { syncToken, close: unsubscribe };
}
