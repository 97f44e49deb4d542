// Loaded by the service worker. It shows pushes, and opens the app when one is tapped.
const windows = () => self.clients.matchAll({ type: 'window' });

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json();
  const show = async () => {
    // A page that is in front has shown it already.
    if ((await windows()).some(({ focused }) => focused)) return;
    await self.registration.showNotification(title, { body, data, tag: String(data.id), icon: '/icon-192.png' });
  };
  event.waitUntil(show());
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const address = `/inbox?open=${event.notification.data.id}`;
  const open = async () => {
    const [page] = await windows();
    await (page ? page.focus().then(() => page.navigate(address)) : self.clients.openWindow(address));
  };
  event.waitUntil(open());
});
