import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Keys may hold only letters, digits, ".", "-" and "_".
export const vault = {
	read: (key) => SecureStore.getItemAsync(key, OPTIONS),
	write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
	erase: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
