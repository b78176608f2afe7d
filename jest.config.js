module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/build", "<rootDir>/ios"],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|immer|react-redux|@reduxjs))",
    "/node_modules/@react-native/babel-preset/",
  ],
};
