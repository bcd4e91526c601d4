/** The app's one way to reach the partner's phone, and to be reached while it is open. */
export const createPushGateway = ({ api, live }) => ({
  register: ({ token, platform }) =>
    api.request({ method: 'PUT', url: '/push-token', data: { token, platform } }),
  send: (userId, payload) => api.post('/notify', { userId, payload }),
  onReceive: (handler) => live.on('notification', ({ notification }) => handler(notification)),
});
