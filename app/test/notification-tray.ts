// Stands in for expo-notifications, with a tray that tests can look into and press.
export const tray = new Map();
const listeners = new Set();
const channels = new Set();
let lastResponse = null;

export function press(identifier) {
  lastResponse = { notification: { request: tray.get(identifier) } };
  tray.delete(identifier);
  for (const listener of listeners) listener(lastResponse);
}

export const AndroidImportance = { DEFAULT: 5 };
export const getPermissionsAsync = async () => ({ status: "granted" });
export const setNotificationChannelAsync = async (id) => channels.add(id);
export const getPresentedNotificationsAsync = async () => [...tray.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (identifier) => tray.delete(identifier);
export const getLastNotificationResponse = () => lastResponse;

export async function scheduleNotificationAsync(request) {
  if (request.trigger && !channels.has(request.trigger.channelId)) throw new Error("No such channel.");
  tray.set(request.identifier, request);
}

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
