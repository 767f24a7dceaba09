import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { createExpoCommand } from "../../dev/processes/expo";
import { runNode } from "../../dev/processes/node-process";
import { closeServer, listenOnPort } from "../../dev/processes/ports";
import { DEV_DIRECTORY } from "../../dev/project-paths";

const EXPORT_ARGUMENTS = ["export", "--platform=web", "--no-minify", "--max-workers=2"];

/** Serves a production export of the preview, unless `PREVIEW_URL` names a running one. */
export async function startPreview(): Promise<{ url: string; stop: () => Promise<void> }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => {} };
  await runNode(createExpoCommand(DEV_DIRECTORY, EXPORT_ARGUMENTS));
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, "dist"), { single: true, ignores: false }),
  );
  return { url: `http://localhost:${await listenOnPort(server)}`, stop: () => closeServer(server) };
}
