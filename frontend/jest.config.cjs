const SHIPPED_UNCOMPILED = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@reduxjs",
	"immer",
	"react-redux",
	"uuid",
];

const project = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	// The store's tests need no React Native and run under node:test.
	testPathIgnorePatterns: ["/node_modules/", "<rootDir>/store/"],
	modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/.expo/"],
	setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{
				presets: ["babel-preset-expo"],
				plugins: ["@babel/plugin-transform-dynamic-import"],
				caller: { name: "metro", bundler: "jest", platform },
			},
		],
	},
	transformIgnorePatterns: [
		`/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`,
		"/node_modules/@react-native/babel-preset/",
	],
});

module.exports = {
	projects: [project("ios"), project("android")],
	// The first test of a screen also compiles everything that the screen loads lazily.
	testTimeout: 60_000,
};
