import { millisecondsInHour } from "date-fns/constants";

import { notificationSettingsValue } from "@/features/notifications/notification-settings";
import { runBackgroundSync } from "@/features/notifications/run-background-sync";

import { buildAssignment, buildNotification } from "../../../dev/fake-gateway/row-builders";
import { buildCompletion } from "../../sync/action-builders";
import { createSyncFixture } from "../../sync/sync-fixture";

function buildAssignedRows(subjects: string[]) {
  const assignments = subjects.map((subject) => buildAssignment({ subject }));
  const notifications = assignments.map(({ id, subject }) =>
    buildNotification({
      type: "assignment",
      event: "assigned",
      refKind: "assignment",
      refId: id,
      title: subject,
    }),
  );
  return { assignments, notifications };
}

/** The device has already run once with a backlog of one assignment. */
async function createBackgroundFixture() {
  const fixture = await createSyncFixture(buildAssignedRows(["Backlog"]));
  const { device } = fixture;
  const runTask = () => runBackgroundSync({ client: device.client, adapters: device.adapters });
  await runTask();
  return { ...fixture, runTask, notifier: device.adapters.notifier };
}

it("raises no notification for the backlog of the initial sync", async () => {
  const { notifier } = await createBackgroundFixture();

  expect(notifier.shownNotifications).toEqual([]);
});

it("raises one notification for each new assignment", async () => {
  const { gateway, notifier, runTask } = await createBackgroundFixture();
  gateway.store.upsertRows(buildAssignedRows(["Contract", "Invoice"]));

  await runTask();

  expect(notifier.shownNotifications.map(({ body }) => body)).toEqual(["Contract", "Invoice"]);
});

it("raises one summary for many new assignments", async () => {
  const { gateway, notifier, runTask } = await createBackgroundFixture();
  gateway.store.upsertRows(buildAssignedRows(["A", "B", "C", "D"]));

  await runTask();

  expect(notifier.shownNotifications).toMatchObject([{ title: "4 new assignments" }]);
});

it("does not repeat a notification in a later launch", async () => {
  const { device, gateway, notifier, runTask } = await createBackgroundFixture();
  gateway.store.upsertRows(buildAssignedRows(["Contract"]));
  await runTask();
  await device.restartApp();

  await runTask();

  expect(notifier.shownNotifications).toHaveLength(1);
});

it("raises no notification of a type that the user has turned off", async () => {
  const { device, gateway, notifier, runTask } = await createBackgroundFixture();
  const isEnabledByType = { assignment: false, notice: true };
  await device.client.storedValues.setValue(notificationSettingsValue, {
    isEnabledByType,
    reminder: "off",
  });
  gateway.store.upsertRows(buildAssignedRows(["Contract"]));

  await runTask();

  expect(notifier.shownNotifications).toEqual([]);
});

it("sets the badge to the count of unread open assignments", async () => {
  const { gateway, notifier, runTask } = await createBackgroundFixture();
  gateway.store.upsertRows({ assignments: [buildAssignment(), buildAssignment({ isRead: true })] });

  await runTask();

  expect(notifier.badgeCount).toBe(2);
});

describe("deadline reminders", () => {
  async function createReminderFixture() {
    const fixture = await createBackgroundFixture();
    const deadlineMs = Date.now() + 5 * millisecondsInHour;
    fixture.gateway.store.upsertRows({
      assignments: [buildAssignment({ id: "due", deadline: new Date(deadlineMs).toISOString() })],
    });
    await fixture.runTask();
    return { ...fixture, deadlineMs };
  }

  it("schedules one for an hour before the deadline", async () => {
    const { notifier, deadlineMs } = await createReminderFixture();

    expect([...notifier.scheduledNotifications.values()]).toMatchObject([
      { scheduledTimeMs: deadlineMs - millisecondsInHour },
    ]);
  });

  it("cancels it when the assignment is completed", async () => {
    const { device, notifier, runTask } = await createReminderFixture();
    await device.submitActions(buildCompletion("due"));

    await runTask();

    expect(notifier.scheduledNotifications.size).toBe(0);
  });
});
