import { renderRouter } from "expo-router/testing-library";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { RuntimeContext } from "@/hooks/useRuntime";
import type { Runtime } from "@/stores/runtime";
import { startApp } from "@/stores/startApp";

function AppRoot({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  useEffect(() => {
    const subscription = startApp(runtime);
    return () => subscription.unsubscribe();
  }, [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

/** Renders the whole app, with its router and effects, at `path`. */
export function renderApp(runtime: Runtime, path = "/"): ReturnType<typeof renderRouter> {
  return renderRouter("./app", {
    initialUrl: path,
    wrapper: ({ children }) => <AppRoot runtime={runtime}>{children}</AppRoot>,
  });
}
