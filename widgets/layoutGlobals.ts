import type * as Views from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";

/**
 * The globals of the widget extension's runtime. A layout declares the ones that it uses instead
 * of importing them: Babel replaces it with its source text, which only that runtime evaluates.
 */
export type LayoutGlobals = typeof Views & typeof Modifiers;

export type FontWeight = "regular" | "medium" | "semibold" | "bold";
