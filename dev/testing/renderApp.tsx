import { renderRouter } from "expo-router/testing-library";
import { RuntimeContext } from "@/hooks/useRuntime";
import type { Runtime } from "@/stores/runtime";

/** Renders the whole app, with its router and effects, at `path`. */
export function renderApp(runtime: Runtime, path = "/"): ReturnType<typeof renderRouter> {
  return renderRouter("./app", {
    initialUrl: path,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
}
