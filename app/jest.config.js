const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.tsx"],
  globalSetup: "<rootDir>/test/start-server.js",
  globalTeardown: "<rootDir>/test/stop-server.js",
  transform: {
    "\\.md$": "<rootDir>/test/markdown-transform.js",
    "\\.mjs$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(\\.|@?react-native|@?expo|@react-navigation|@legendapp|@hookform|standard-navigation|lucide-react-native|markdown-it|entities|node-diff3))",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, forceExit: true };
