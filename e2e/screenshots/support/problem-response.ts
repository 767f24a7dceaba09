/** A gateway error in the form that `route.fulfill` takes. */
export function buildProblemResponse(status: number, code: string) {
  const json = { type: "about:blank", title: code, status, code, detail: code, details: {} };
  return { status, json, headers: { "Access-Control-Allow-Origin": "*" } };
}
