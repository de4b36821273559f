import { createContext } from "react";

// The board on show, with its filter and search. DayBoard.js provides it.
export const ViewContext = createContext(null);
