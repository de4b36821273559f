import { describeApi } from "../openapi/document.js";

export const command = {
	name: "openapi",
	summary: "Print the API's reference as OpenAPI 3.1",
	run: ({ settings }) => console.log(JSON.stringify(describeApi(settings), null, 2)),
};
