import { withEntitlementsPlist } from "expo/config-plugins.js";

const BLUE = "#1A6BFF";
const APP_ID = "app.stationops.mobile";

// Reminders are scheduled on the phone, so the app has no use for remote push.
const withoutRemotePush = (config) =>
	withEntitlementsPlist(config, (mod) => {
		delete mod.modResults["aps-environment"];
		return mod;
	});

export default {
	name: "Station Ops",
	slug: "station-ops",
	description: "Roll call, vans and incidents for a parcel delivery station",
	version: "0.1.0",
	scheme: "stationops",
	platforms: ["ios", "android", "web"],
	userInterfaceStyle: "automatic",
	primaryColor: BLUE,
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: APP_ID,
		// A cloud backup would copy the station's cached records off the phone.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: BLUE,
		},
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
	},
	web: { output: "single", favicon: "./assets/favicon.png" },
	plugins: [
		// Listed first so that it runs last.
		withoutRemotePush,
		[
			"expo-image-picker",
			{
				cameraPermission: "Station Ops uses the camera to photograph vans for incidents and chat.",
				photosPermission: "Station Ops attaches the photos you choose to incidents and chat.",
				microphonePermission: false,
			},
		],
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: BLUE }],
		["expo-build-properties", { android: { usesCleartextTraffic: false } }],
		"@react-native-community/datetimepicker",
	],
};
