import { Linking } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { useNotify } from "../../context/NotifyContext.js";
import { isWeb } from "../../utils/platform.js";

const WAYS = [
	{ scheme: "tel", verb: "Call", icon: "call-outline" },
	{ scheme: "sms", verb: "Text", icon: "chatbox-outline" },
];

// The number alone: a dialler would run an extension's digits on to it.
const dialable = (phone) => phone?.match(/\+?[\d(][\d\s().-]*/)?.[0].replace(/[^\d+]/g, "");

export function ContactLinks({ name, phone, variant = "quiet" }) {
	const notify = useNotify();
	const number = dialable(phone);
	if (!number) return null;

	function open(address) {
		Linking.openURL(address).catch(() =>
			notify(`This device cannot call or text. ${name}'s number is ${phone}.`, { tone: "amber" }),
		);
	}

	return WAYS.map(({ scheme, verb, icon }) => (
		<IconButton
			key={scheme}
			role="link"
			icon={icon}
			tone="blue"
			variant={variant}
			label={`${verb} ${name}`}
			// A browser follows the link by itself.
			{...(isWeb && { href: `${scheme}:${number}` })}
			onPress={() => !isWeb && open(`${scheme}:${number}`)}
		/>
	));
}
