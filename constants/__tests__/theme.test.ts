import { wcagContrast } from "culori";
import { COLOR_THEMES } from "../palettes";
import { buildTheme } from "../theme";

const TEXT_ROLES = ["onSurface", "onSurfaceVariant", "primary", "gain", "loss", "warning"];

const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, "background"],
    [role, "surface"],
    [role, "surfaceVariant"],
  ]),
  ...["primary", "gain", "loss", "warning"].map((role) => [role, `${role}Container`]),
  ["onPrimary", "primary"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

const THEME_CASES = COLOR_THEMES.flatMap((name) => [
  [name, "light"],
  [name, "dark"],
]);

it.each(THEME_CASES)("keeps a text contrast of 4.5 in %s %s", (name, colorScheme) => {
  const { colors } = buildTheme(name, colorScheme);
  const failingPairs = ROLE_PAIRS.filter(
    ([text, ground]) => wcagContrast(colors[text], colors[ground]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});

it.each(COLOR_THEMES)("keeps a text contrast of 4.5 on the %s gradient", (name) => {
  const { colors, gradient } = buildTheme(name, "light");
  expect(gradient.filter((stop) => wcagContrast(colors.onGradientVariant, stop) < 4.5)).toEqual([]);
});
