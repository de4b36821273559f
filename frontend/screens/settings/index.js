export const screens = [
	{
		name: "Settings",
		path: "settings",
		title: "Settings",
		load: () => import("./SettingsScreen.js"),
		menu: { label: "Settings", icon: "settings", group: "Account", order: 90 },
	},
	{
		name: "Password",
		path: "settings/password",
		title: "Change password",
		load: () => import("./PasswordScreen.js"),
	},
	{
		name: "Devices",
		path: "settings/devices",
		title: "Signed-in devices",
		load: () => import("./DevicesScreen.js"),
	},
	{
		name: "StationSettings",
		path: "settings/station",
		title: "Station settings",
		ability: "organisation.edit",
		load: () => import("./StationSettingsScreen.js"),
	},
];
