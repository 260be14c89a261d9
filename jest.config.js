// A zone with daylight saving exposes date arithmetic that assumes 24-hour days.
process.env.TZ = "America/New_York";

const NODE_DIRECTORIES = ["core", "relay", "dev/server"];

const ESM_PACKAGES = [
  "@exodus/bytes",
  "d3-",
  "internmap",
  "feedsmith",
  "entities",
  "p-queue",
  "p-timeout",
];

const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
];

const sharedOptions = {
  // Looking up a global in Jest's sandbox is slow, and the market simulation calls Math constantly.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/ios", "/dist/.*package.json"],
};

module.exports = {
  // With an empty cache, the first test of a file also compiles the modules that load lazily.
  testTimeout: 300_000,
  // The default leaves one core unused, although the relay's tests mostly wait.
  maxWorkers: Math.min(4, require("node:os").availableParallelism()),
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      transform: {
        "\\.m?[jt]s$": [
          "babel-jest",
          {
            configFile: false,
            presets: ["@babel/preset-typescript"],
            plugins: [
              "@babel/plugin-transform-export-namespace-from",
              "@babel/plugin-transform-modules-commonjs",
            ],
          },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
    },
    {
      ...sharedOptions,
      displayName: "ios",
      preset: "jest-expo/ios",
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      transform: { "\\.mjs$": "babel-jest" },
      testMatch: ["<rootDir>/**/__tests__/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      transformIgnorePatterns: [
        `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`,
        "/node_modules/@react-native/babel-preset/",
      ],
    },
  ],
};
