export { CodeSheet } from "./CodeSheet.js";
export { SlipsSheet } from "./SlipsSheet.js";
