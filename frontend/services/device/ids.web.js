import { v4 } from "uuid";

// A page on plain http has no crypto.randomUUID, which expo-crypto relies on.
export const newId = () => v4();
