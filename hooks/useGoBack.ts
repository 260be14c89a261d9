import { useRouter } from "expo-router";

/** Returns a function that leaves the screen, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
