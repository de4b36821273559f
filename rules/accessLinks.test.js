import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { phoneAppLink, readLinkFragment, webLink } from "./accessLinks.js";

it("carries the code and the email after the # only, and gives them back unchanged", () => {
	const details = fc.record({
		server: fc.constant("https://ops.example.com:8443"),
		purpose: fc.constantFrom("invite", "reset"),
		code: fc.string({ minLength: 1 }),
		email: fc.emailAddress(),
	});
	const property = fc.property(details, (given) => {
		const [page, fragment] = webLink(given).split("#");
		assert.equal(page, `${given.server}/app/sign-in`);
		assert.deepEqual(readLinkFragment(fragment), { ...given, server: "" });
		assert.deepEqual(readLinkFragment(phoneAppLink(given).split("#")[1]), { ...given });
	});
	fc.assert(property, { seed: 3 });
});

it("finds no link in other fragments", () => {
	for (const fragment of ["", "top", "invite=", "%"])
		assert.equal(readLinkFragment(fragment), null);
});
