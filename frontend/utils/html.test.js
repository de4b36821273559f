import { html, printDocument } from "./html.js";

test("text stays text, in an element and in an attribute", () => {
	const name = `<b>"O'Neil" & co`;
	const escaped = "&lt;b&gt;&quot;O&#39;Neil&quot; &amp; co";
	expect(String(html`<p title="${name}">${name}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test("templates nest, lists join, and only absent values vanish", () => {
	const items = ["<", 0].map((item) => html`<i>${item}</i>`);
	expect(String(html`<p>${items}${null}${false}</p>`)).toBe("<p><i>&lt;</i><i>0</i></p>");
});

test("a document escapes its title and keeps its style", () => {
	const page = printDocument({ title: "</title>", body: html`<p>Hi</p>`, style: "tr > td {}" });
	expect(page).toContain("<title>&lt;/title&gt;</title>");
	expect(page).toContain("tr > td {}");
	expect(page).toContain("<p>Hi</p>");
});
