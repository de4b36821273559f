import { createContext } from "react";

// The board on show, with its filter and search. DayBoard.js provides it.
export const ViewContext = createContext(null);

// What usePacedBoard() gives. Rows read it alone, so that a filter or a key press renders none.
export const PacedContext = createContext(null);
