import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { csv, rowsXml, workbook } from "../testing/tableFiles.js";
import { TOMORROW, useTestServer } from "../testing/testServer.js";

const [VIN_1, VIN_2] = ["11111111111111111", "1TEST000000000002"];
const EXPORT = [
	"vin,serviceType,vehicleName,licensePlateNumber,status,operationalStatus,type",
	`${VIN_1},Step Van,V1,TST1,ACTIVE,OPERATIONAL,Leased`,
	`${VIN_2},,V2,TST2,ACTIVE,GROUNDED,Owned`,
];

describe("importing vans", () => {
	const api = useTestServer();

	async function yard() {
		const station = await api.station();
		const send = async (file, fields) =>
			(await station.owner.upload("/vehicles/import", file, fields)).body;
		const vans = async (...fields) =>
			(await station.owner.list("/vehicles")).map((van) => fields.map((field) => van[field]));
		return { ...station, send, vans };
	}

	it("grounds by operationalStatus, though status says ACTIVE, from CSV or xlsx", async () => {
		const { send, vans } = await yard();
		const { warnings } = await send(csv(...EXPORT));
		assert.deepEqual(await vans("name", "vin", "type", "status"), [
			["V1", VIN_1, "Step Van", "active"],
			["V2", VIN_2, "", "grounded"],
		]);
		assert.deepEqual(
			warnings.map(({ line }) => line),
			[3],
		);
		const again = await send(workbook({ Fleet: rowsXml(EXPORT.map((row) => row.split(","))) }));
		assert.equal(again.unchanged.length, 2);
	});

	it("finds a van by VIN, then plate, then name", async () => {
		const { send, vans, addVan } = await yard();
		await addVan("V1", { vin: VIN_1, type: "Box" });
		await addVan("V2", { plate: "ab-12" });
		await addVan("V3");
		await send(
			csv("name,plate,vin,type", `V7,NEW1,${VIN_1},`, "V8,AB 12,,", "v3,NEW3,,", "V9,P9,,"),
		);
		assert.deepEqual(await vans("name", "plate", "type"), [
			["v3", "NEW3", ""],
			["V7", "NEW1", "Box"],
			["V8", "AB 12", ""],
			["V9", "P9", ""],
		]);
	});

	it("frees a grounded van's shifts and alerts staff, but not in a dry run", async () => {
		const { send, owner, addVan, addEmployee, schedule, assign, thread } = await yard();
		const driver = await addEmployee("Driver A");
		await schedule(TOMORROW, driver);
		await assign(TOMORROW, driver, await addVan("V2"));
		const { id } = await thread("staff");
		const file = csv("name,plate,status", "V2,P-V2,Grounded");

		await send(file, { dryRun: "true" });
		assert.equal((await owner.list(`/vans?date=${TOMORROW}`)).length, 1);
		assert.deepEqual(await owner.list(`/messages?threadId=${id}`), []);
		await send(file);
		assert.deepEqual(await owner.list(`/vans?date=${TOMORROW}`), []);
		assert.match(
			(await owner.list(`/messages?threadId=${id}`))[0].text,
			/V2 is grounded.*Driver A/,
		);
	});

	it("never moves a van back towards service", async () => {
		const { send, vans, addVan } = await yard();
		const statuses = ["grounded", "grounded", "maintenance", "retired"];
		for (const [at, status] of statuses.entries()) await addVan(`V${at}`, { status });
		const { warnings } = await send(
			csv("name,plate,status", "V0,,active", "V1,,maintenance", "V2,,operational", "V3,,grounded"),
		);
		assert.deepEqual((await vans("status")).flat(), statuses);
		assert.equal(warnings.length, 4);
	});

	it("rejects an unknown status, a new van with no plate and a plate that is taken", async () => {
		const { send, vans, addVan } = await yard();
		await addVan("V1", { vin: VIN_1 });
		const { rejected } = await send(
			csv("name,plate,vin,status", "V2,P2,,broken", "V3,,,", `V4,P-V1,${VIN_2},`),
		);
		assert.match(rejected[0].reason, /status "broken" is not/);
		assert.match(rejected[1].reason, /plate is blank/);
		assert.match(rejected[2].reason, /V1 has this plate and another VIN/);
		assert.equal((await vans()).length, 1);
	});
});
