import { useState } from "react";
import { codeSchema, signInSchema } from "../../../rules/schemas/access.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { Panel } from "../../components/Panel.js";
import { Segmented } from "../../components/Segmented.js";
import { Txt } from "../../components/Txt.js";
import { useClient } from "../../store/hooks.js";
import { optionsOf } from "../../utils/words.js";
import { NewPasswordField } from "./NewPasswordField.js";

const WAYS = {
	password: {
		label: "Password",
		path: "/auth/login",
		submitLabel: "Sign in",
		refusalHint: "Check your email and password too.",
		note: "Forgot your password? Ask your owner or manager for a reset code.",
	},
	invite: {
		label: "Invite code",
		path: "/auth/redeem-invite",
		passwordLabel: "Choose a password",
		submitLabel: "Join and sign in",
		refusalHint: "Check the code and the email it was made for. A code works once, for 7 days.",
		note: "First time here? Your owner or manager gives you the code.",
	},
	reset: {
		label: "Reset code",
		path: "/auth/reset-password",
		passwordLabel: "New password",
		submitLabel: "Set password and sign in",
		refusalHint: "Check the code and your email. A reset code works once, for 24 hours.",
		note: "Your other devices will be signed out.",
	},
};

const WAY_OPTIONS = optionsOf(WAYS);

export function SignInForms({ link, onSignedIn }) {
	const client = useClient();
	const [chosen, setChosen] = useState(link?.purpose ?? "password");
	const [wasRefused, setWasRefused] = useState(false);
	const way = WAYS[chosen];
	const usesCode = chosen !== "password";

	const form = useStationForm({
		schema: usesCode ? codeSchema : signInSchema,
		defaults: { code: link?.code ?? "", email: link?.email ?? "", password: "" },
		guard: false,
		async onSubmit(values) {
			await client.signIn(way.path, values).catch((error) => {
				setWasRefused(error.status === 403);
				throw error;
			});
			onSignedIn();
		},
	});

	function choose(value) {
		form.reset(form.getValues());
		setChosen(value);
	}

	return (
		<>
			<Segmented label="Sign in with" options={WAY_OPTIONS} value={chosen} onChange={choose} />
			<Panel>
				{usesCode && (
					<TextField
						form={form}
						name="code"
						label="Code"
						kind="code"
						icon="key-outline"
						placeholder="XXXX-XXXX-XXXX"
					/>
				)}
				<TextField form={form} name="email" label="Email" kind="email" submits />
				{usesCode ? (
					<NewPasswordField form={form} label={way.passwordLabel} submits />
				) : (
					<TextField form={form} name="password" label="Password" kind="password" submits />
				)}
				<SubmitButton
					form={form}
					label={way.submitLabel}
					errorHint={wasRefused ? way.refusalHint : undefined}
				/>
				<Txt variant="caption" center>
					{way.note}
				</Txt>
			</Panel>
		</>
	);
}
