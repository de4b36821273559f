import { IconButton } from "./IconButton.js";
import { Input } from "./Input.js";

export function SearchBox({ label = "Search", value, onChange, ...rest }) {
	return (
		<Input
			role="searchbox"
			icon="search"
			label={label}
			placeholder={label}
			value={value}
			onChangeText={onChange}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				value ? (
					<IconButton
						icon="close-circle"
						tone="quiet"
						variant="quiet"
						label="Clear"
						onPress={() => onChange("")}
					/>
				) : null
			}
			{...rest}
		/>
	);
}
