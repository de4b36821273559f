import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Column } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { ShiftChoice } from "./ShiftChoice.js";

export function QuickFill({ types, current, onChange }) {
	const [isChoosing, setChoosing] = useState(false);

	function choose(id) {
		onChange(id);
		setChoosing(false);
	}

	return (
		<>
			<Button
				small
				icon={current ? "close" : "brush-outline"}
				variant={current ? "filled" : "outlined"}
				label={current ? "Stop filling" : "Quick fill"}
				onPress={() => (current ? onChange(null) : setChoosing(true))}
			/>
			<Sheet
				visible={isChoosing}
				title="Quick fill"
				caption="Choose a shift. Then one tap on a day sets it, and another clears it."
				onClose={() => setChoosing(false)}
			>
				<Column gap="sm">
					{types.map((type) => (
						<ShiftChoice key={type.id} type={type} onPress={() => choose(type.id)} />
					))}
				</Column>
			</Sheet>
		</>
	);
}
