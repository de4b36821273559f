import { createContext, useCallback, useContext, useMemo, useState } from "react";
import { useOutlets } from "./outlets.js";

const AskContext = createContext(null);
export const QuestionContext = createContext(null);

export function ConfirmProvider({ children }) {
	const [questions, setQuestions] = useState([]);
	const outlets = useOutlets();

	const confirm = useCallback(
		(wording) =>
			new Promise((resolve) => {
				const question = {
					...wording,
					answer(agreed) {
						setQuestions((waiting) => waiting.filter((other) => other !== question));
						resolve(agreed);
					},
				};
				setQuestions((waiting) => [...waiting, question]);
			}),
		[],
	);

	const value = useMemo(() => ({ question: questions[0], ...outlets }), [questions, outlets]);

	return (
		<AskContext value={confirm}>
			<QuestionContext value={value}>{children}</QuestionContext>
		</AskContext>
	);
}

export function useConfirm() {
	return useContext(AskContext);
}
