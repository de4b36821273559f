// node trials/kill.js [ROUNDS]. With TEST_DATABASE_URL set, it runs on PostgreSQL.
import { runKillTrial } from "../backend/testing/killTrial.js";
import { makeScratch } from "../backend/testing/scratch.js";

const rounds = Number(process.argv[2] ?? 100);
const scratch = await makeScratch();
const result = await runKillTrial(scratch.variables, rounds).finally(scratch.remove);
console.log({ rounds, ...result });
process.exitCode = result.lost === 0 && result.doubled === 0 && result.isSound ? 0 : 1;
