import { readFile } from "node:fs/promises";

/** Returns the first line. A password given as an argument would show in the process list. */
export async function readPasswordFile(path: string): Promise<string> {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
  return text.split(/\r?\n/)[0];
}
