const sharedOptions = {
	testEnvironment: "<rootDir>/src/test/node/environment.ts",
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
	modulePathIgnorePatterns: ["<rootDir>/server"],
	transform: { "\\.(m?js|tsx?)$": "babel-jest" },
};

module.exports = {
	testTimeout: 30_000,
	projects: [
		{
			...sharedOptions,
			displayName: "logic",
			testMatch: ["**/*.test.ts"],
			transformIgnorePatterns: ["/node_modules/(?!uuid/)"],
		},
		{
			...sharedOptions,
			displayName: "screens",
			preset: "jest-expo",
			testMatch: ["**/*.test.tsx"],
			testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
			resolver: "react-native-worklets/jest/resolver.js",
			setupFiles: ["react-native-gesture-handler/jestSetup.js"],
			setupFilesAfterEnv: ["<rootDir>/src/test/setUpScreenTests.ts"],
			transformIgnorePatterns: [
				"/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rn-primitives|@gorhom|@shopify/flash-list|lucide-react-native|reanimated-color-picker|uuid/))",
			],
		},
	],
};
