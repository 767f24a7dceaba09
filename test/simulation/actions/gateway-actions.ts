import { buildEmployee, DOCUMENT_TYPE_ID, EMPLOYEE_IDS } from "../setup/organisation";
import type { ActionContext, PrepareAction } from "./action-context";

/** The console and the command line would do the same, at the cost of a sign-in or a process. */
function prepareDeviceQuery({ history, state }: ActionContext, text: string) {
  const deviceId = state.account?.deviceId;
  if (!deviceId) return undefined;
  return () => history.changeGateway(() => history.baseline.database.query(text, [deviceId]));
}

export const expireSession: PrepareAction = (context) =>
  prepareDeviceQuery(
    context,
    "UPDATE sessions SET expires_at = now() - interval '1 day' WHERE device_id = $1",
  );

export const toggleProviderLicence: PrepareAction = (context) =>
  prepareDeviceQuery(
    context,
    "UPDATE devices SET has_provider_licence = NOT has_provider_licence WHERE id = $1",
  );

export const wipeDevice: PrepareAction = (context) => {
  const runQuery = prepareDeviceQuery(context, "UPDATE devices SET wiped_at = now() WHERE id = $1");
  if (!runQuery) return undefined;
  return () => {
    context.device.mayDeleteData = true;
    runQuery();
  };
};

/** Every device then downloads everything again and repeats its confirmed items. */
export const rotateEpoch: PrepareAction =
  ({ history }) =>
  () =>
    history.changeGateway(() =>
      history.baseline.database.query("UPDATE organisation SET feed_epoch = gen_random_uuid()"),
    );

/** Reactivates the inactive employee, or else deactivates one. */
export const toggleEmployee: PrepareAction =
  ({ history, chooseOne }) =>
  () =>
    history.changeGateway(async () => {
      const inactiveId = (await history.getGatewayRows()).employees.find((row) => !row.active)?.id;
      const employee = buildEmployee(
        inactiveId ?? chooseOne(EMPLOYEE_IDS)!,
        inactiveId !== undefined,
      );
      await history.baseline.gateway.integration.putEmployees([employee]);
    });

/** The back end opens or closes a document to the organisation, or makes one read-only. */
export const changeDocumentAccess: PrepareAction =
  ({ history, chooseOne }) =>
  () =>
    history.changeGateway(async () => {
      const chosenId = chooseOne(["policy", "policy", "policy", "contract", "order"]);
      const { documents } = await history.getGatewayRows();
      const { id, authorId, name, isOrganisationWide } = documents.find(
        (row) => row.id === chosenId,
      )!;
      const change =
        id === "policy"
          ? { isOrganisationWide: !isOrganisationWide }
          : { status: "obsolete" as const };
      await history.baseline.gateway.integration.putDocuments([
        { id, authorId, name, typeId: DOCUMENT_TYPE_ID, ...change },
      ]);
    });
