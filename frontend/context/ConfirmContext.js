import { createContext, useCallback, useContext, useMemo, useState } from "react";

const AskContext = createContext(null);
export const QuestionContext = createContext(null);

export function ConfirmProvider({ children }) {
	const [questions, setQuestions] = useState([]);
	const [outlets, setOutlets] = useState([]);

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

	const addOutlet = useCallback((id) => {
		setOutlets((ids) => [...ids, id]);
		return () => setOutlets((ids) => ids.filter((other) => other !== id));
	}, []);

	const value = useMemo(
		() => ({ question: questions[0], topOutlet: outlets.at(-1), addOutlet }),
		[questions, outlets, addOutlet],
	);

	return (
		<AskContext value={confirm}>
			<QuestionContext value={value}>{children}</QuestionContext>
		</AskContext>
	);
}

export function useConfirm() {
	return useContext(AskContext);
}
