import { useRouter } from "expo-router";
import { useEffect } from "react";
import { getNotificationPath } from "@/core/alerts/getNotificationPath";
import { useServices } from "./useRuntime";

/** Opens the screen of each tapped notification. Call it once, beside the root stack. */
export function useNotificationRouting(): void {
  const { push } = useServices();
  const router = useRouter();
  useEffect(
    () =>
      push.onNotificationTap((data) => {
        const path = getNotificationPath(data);
        if (path) router.navigate(path);
      }),
    [push, router],
  );
}
