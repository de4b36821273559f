import { createContext, useEffect } from "react";
import { Provider, useSelector } from "react-redux";

export const ClientContext = createContext(null);

function WhenOpened({ fallback, children }) {
	return useSelector((state) => state.session.opened) ? children : fallback;
}

export function ClientProvider({ client, fallback = null, children }) {
	useEffect(() => {
		client.start();
	}, [client]);
	return (
		<ClientContext.Provider value={client}>
			<Provider store={client.store}>
				<WhenOpened fallback={fallback}>{children}</WhenOpened>
			</Provider>
		</ClientContext.Provider>
	);
}
