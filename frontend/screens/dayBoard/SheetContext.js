import { createContext, useContext } from "react";

export const SheetContext = createContext(null);

// Gives openSheet(name, subject). The subject is a row, or another { date, id }.
export const useOpenSheet = () => useContext(SheetContext);
