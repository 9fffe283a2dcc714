import { useNetwork } from "../data/network.ts";
import { showToast } from "../ui/Toasts.tsx";

/** Installs the service worker that lets the app load with no network. Plain http has none. */
export function keepAppForOffline(): void {
  // The browser is right when it says that the network has gone, though not when it says it is back.
  window.addEventListener("offline", () => useNetwork.setState({ online: false }));
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  let installed = Boolean(workers.controller);
  workers.addEventListener("controllerchange", () => {
    if (installed)
      showToast("A new version is ready.", { label: "Reload", onPress: () => location.reload() });
    installed = true;
  });
  workers
    .register("/service-worker.js")
    .catch((error) => console.warn("The app is not kept offline.", error));
}
