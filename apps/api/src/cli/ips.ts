#!/usr/bin/env node
import { readSettings } from "../config/settings";
import { startServer } from "../server";

const server = await startServer(readSettings(process.env));
console.log(`Ready at ${server.url}`);
