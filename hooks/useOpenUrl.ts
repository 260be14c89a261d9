import { useRuntime } from "./useRuntime";

/** Returns a function that opens a URL outside the app and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { services, stores } = useRuntime();
  return (url) => {
    services.device
      .openUrl(url)
      .catch(() => stores.toast.showToast({ text: "Couldn't open the link", tone: "error" }));
  };
}
