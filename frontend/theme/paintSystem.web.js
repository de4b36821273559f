// Scroll bars, pickers and the page behind the app follow the chosen appearance.
export function paintSystem(appearance, colors) {
	document.documentElement.style.colorScheme = colors.scheme;
	document.body.style.backgroundColor = colors.page;
}
