import { useCallback, useEffect, useState } from "react";
import type { Subscription } from "rxjs";
import type { UnreadableEntry } from "@/stores/persistence/createPersistence";
import { startEffects } from "@/stores/startEffects";
import { useRuntime } from "./useRuntime";

type StartupState =
  | { status: "loading" | "ready" | "storageFailed" }
  | { status: "unreadable"; entries: UnreadableEntry[] };

/** Hydrates the stores and then runs the effects for as long as the component is mounted. */
export function useStartup(): { state: StartupState; retryStartup: () => void } {
  const runtime = useRuntime();
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const [hydration, setHydration] = useState(() => runtime.persistence.hydrateStores());

  useEffect(() => {
    let isMounted = true;
    let effects: Subscription | undefined;
    hydration.then(
      (entries) => {
        if (!isMounted) return;
        if (entries.length > 0) return setState({ status: "unreadable", entries });
        effects = startEffects(runtime);
        setState({ status: "ready" });
      },
      () => setState({ status: "storageFailed" }),
    );
    return () => {
      isMounted = false;
      effects?.unsubscribe();
    };
  }, [hydration, runtime]);

  const retryStartup = useCallback(
    () => setHydration(runtime.persistence.hydrateStores()),
    [runtime],
  );
  return { state, retryStartup };
}
