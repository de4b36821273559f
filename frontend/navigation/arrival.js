// Where the next person to sign in should arrive, when that is not the first menu entry.
let chosenScreen = null;
let wantedPath = null;

export function landOn(name, params) {
	chosenScreen = name ? { name, params } : null;
}

export function rememberPath(path) {
	wantedPath = path;
}

export function plannedArrival() {
	return { screen: chosenScreen, path: wantedPath };
}

export function forgetArrival() {
	chosenScreen = null;
	wantedPath = null;
}
