export const builtInServer = location.origin;

// The page only ever talks to the server that it came from.
export const allowsPlainHttp = location.protocol === "http:";
