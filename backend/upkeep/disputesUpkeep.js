export { countDown as newDay } from "../services/disputeService.js";
