import { promisify } from "node:util";
import express from "express";
import multer from "multer";
import { invalid, Refusal, tooLarge } from "../utils/errors.js";

const MEGABYTE = 1024 * 1024;

const unreadable = (message) => new Refusal(400, "invalid", message);

function jsonReader() {
	// Any content type, or a script that forgets the header would be told that its fields are missing.
	const read = promisify(express.json({ limit: MEGABYTE, type: () => true }));
	return (request, response) =>
		read(request, response).catch((error) => {
			if (error.status === 413) throw tooLarge("The request is over the limit of 1 MB of JSON.");
			throw unreadable("The request's body is not a JSON object.");
		});
}

function uploadReader({ noun, megabytes }) {
	const limits = { fileSize: megabytes * MEGABYTE, files: 1, fields: 20, fieldSize: 1024 };
	const read = promisify(multer({ limits }).single("file"));
	return async (request, response) => {
		await read(request, response).catch((error) => {
			if (error.code === "LIMIT_FILE_SIZE") {
				throw tooLarge(`The ${noun} is over the limit of ${megabytes} MB.`);
			}
			throw unreadable(`The upload could not be read: ${error.message}.`);
		});
		if (!request.file) throw invalid("file", `Send the ${noun} as the multipart field "file"`);
	};
}

// Gives a function that fills request.body and request.file, or null for a route with no body.
export function bodyReaderFor({ upload, body }) {
	if (upload) return uploadReader(upload);
	return body ? jsonReader() : null;
}
