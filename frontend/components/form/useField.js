import { useEffect } from "react";
import { useController } from "react-hook-form";

export function useField({ control, showField }, name) {
	const { field, fieldState } = useController({ control, name });
	useEffect(() => showField(name), [showField, name]);
	return { ...field, error: fieldState.error?.message };
}
