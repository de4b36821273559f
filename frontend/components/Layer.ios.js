// On iOS a Modal is a presented view controller, and two of them get in each other's way. One
// that opens beside another never appears. Dismissing one that presents another dismisses only
// the inner one, and the outer stays to swallow every touch. So there is never more than one.
import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";

// Left unsaid, a Modal turns an iPhone to portrait.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];
const DISMISSAL_MS = 50;

const GuestsContext = createContext(null);
const queue = new Set();

function useTurn() {
	// A layer that closes in this same render is still in the queue.
	const [follows] = useState(() => queue.size > 0);
	const [hasTurn, setHasTurn] = useState(false);

	useLayoutEffect(() => {
		let timer;
		const begin = () => (timer ??= setTimeout(() => setHasTurn(true), DISMISSAL_MS));
		const beginFirst = () => [...queue][0]?.();
		queue.add(begin);
		// eslint-disable-next-line react-hooks/set-state-in-effect
		if (queue.size === 1 && !follows) setHasTurn(true);
		else beginFirst();
		return () => {
			clearTimeout(timer);
			queue.delete(begin);
			beginFirst();
		};
	}, [follows]);

	return hasTurn;
}

function Host({ children, ...rest }) {
	const [guests, setGuests] = useState({});
	if (!useTurn()) return null;
	return (
		<Modal supportedOrientations={ORIENTATIONS} {...rest}>
			<GuestsContext value={setGuests}>
				{/* Flattened, its children's zIndex would lift them over the guests. */}
				<View collapsable={false} style={StyleSheet.absoluteFill}>
					{children}
				</View>
				{Object.entries(guests).map(([id, content], index, all) => (
					<View
						key={id}
						aria-modal={index === all.length - 1}
						collapsable={false}
						style={StyleSheet.absoluteFill}
					>
						{content}
					</View>
				))}
			</GuestsContext>
		</Modal>
	);
}

// Drawn by the layer that it was opened from, so it sees no context provided between the two.
function Guest({ children }) {
	const id = useId();
	const setGuests = useContext(GuestsContext);
	useLayoutEffect(() => {
		Keyboard.dismiss();
		return () => setGuests(({ [id]: _closed, ...others }) => others);
	}, [id, setGuests]);
	useLayoutEffect(() => {
		setGuests((guests) => ({ ...guests, [id]: children }));
	}, [id, setGuests, children]);
	return null;
}

export function Layer(props) {
	return useContext(GuestsContext) ? <Guest {...props} /> : <Host {...props} />;
}
