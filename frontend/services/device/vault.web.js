export const vault = {
	read: async (key) => localStorage.getItem(key),
	write: async (key, text) => localStorage.setItem(key, text),
	erase: async (key) => localStorage.removeItem(key),
};
