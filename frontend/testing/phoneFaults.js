// What a browser shrugs off and a phone does not, found in a rendered tree.
const TEXT_HOLDERS = ["Text", "TextInput", "RNSVGText", "RNSVGTSpan"];
const WEB_STYLES = [
	"fieldSizing",
	"touchAction",
	"whiteSpace",
	"wordBreak",
	"overflowX",
	"overflowY",
];
const WEB_VALUE = /^(-?[\d.]+(px|r?em|d?vh|vw)|sticky|fixed|grid|block|inline.*|calc\(.*)$/;
// Android casts these to booleans, and throws on anything else.
const STATES = ["busy", "checked", "disabled", "expanded", "selected"];

function faultsOfProps({ style, accessibilityState, ...props }) {
	const styles = Object.entries(Object.assign({}, ...[style].flat(Infinity)));
	const flags = STATES.flatMap((name) => [
		[name, accessibilityState?.[name]],
		[name, props[`aria-${name}`]],
	]);
	return [
		...styles.filter(([name, value]) => WEB_STYLES.includes(name) || WEB_VALUE.test(value)),
		...flags.filter(([, value]) => value != null && typeof value !== "boolean"),
	].map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
}

// `node` is from screen.toJSON().
export function phoneFaults(node, parent) {
	if (Array.isArray(node)) return node.flatMap((child) => phoneFaults(child, parent));
	if (typeof node === "string") {
		return TEXT_HOLDERS.includes(parent) ? [] : [`"${node}" is outside Text`];
	}
	if (!node) return [];
	const webTag = /^[a-z]/.test(node.type) ? [`<${node.type}>`] : [];
	return [...webTag, ...faultsOfProps(node.props), ...phoneFaults(node.children, node.type)];
}
