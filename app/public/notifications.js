// The service worker's part in notifications. The page's part is features/notifications/system.web.ts.

self.addEventListener("message", (event) => {
  if (event.data?.notification) event.waitUntil(showUnlessInFront(event.data.notification));
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data));
});

/** The one used last comes first. */
function tabs() {
  return self.clients.matchAll({ type: "window", includeUncontrolled: true });
}

async function showUnlessInFront({ title, ...options }) {
  if ((await tabs()).some((tab) => tab.focused)) return;
  await self.registration.showNotification(title, {
    ...options,
    icon: "/icons/192.png",
    badge: "/icons/badge.png",
  });
}

/** An open tab is told and not reloaded, so that it keeps what was being typed. */
async function openScreen({ path, ...pressed }) {
  const [tab] = await tabs();
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ pressed });
  return tab.focus();
}
