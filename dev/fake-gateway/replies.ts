import type { Problem, ProblemCode, ProblemDetails } from "@/api/generated";

export type Reply = { status: number; headers: Record<string, string>; body?: string | Uint8Array };

export function createJsonReply(value: object): Reply {
  return {
    status: 200,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(value),
  };
}

export function createProblemReply(
  status: number,
  code: ProblemCode,
  details: ProblemDetails = {},
): Reply {
  const detail = `The fake gateway answered ${status} ${code}`;
  const problem: Problem = { type: "about:blank", title: code, status, code, detail, details };
  return {
    status,
    headers: { "Content-Type": "application/problem+json" },
    body: JSON.stringify(problem),
  };
}

export function createFileReply(bytes: Uint8Array, rangeHeader: string | undefined): Reply {
  const headers = { "Content-Type": "application/octet-stream" };
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? "");
  if (range === null) return { status: 200, headers, body: bytes };
  const start = Number(range[1]);
  const body = bytes.subarray(start, range[2] ? Number(range[2]) + 1 : undefined);
  const contentRange = `bytes ${start}-${start + body.length - 1}/${bytes.length}`;
  return { status: 206, headers: { ...headers, "Content-Range": contentRange }, body };
}
