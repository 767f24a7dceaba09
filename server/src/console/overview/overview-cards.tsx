import type { VNode } from "preact";

import { bindValues } from "../../localization/message.js";
import { GATEWAY_VERSION } from "../../version/gateway-version.js";
import { ActionButton } from "../ui/buttons.js";
import { Card, SettingRow, Status } from "../ui/containers.js";
import { Time } from "../ui/time.js";
import { messages } from "./overview.messages.js";
import type { Overview } from "./overview.service.js";

const GIGABYTE = 1024 ** 3;

const SIGNING_STATUSES = {
  ready: { tone: "success", label: messages.working },
  noAuthority: { tone: "neutral", label: messages.noAuthority },
  keyUnreadable: { tone: "danger", label: messages.keyUnreadable },
} as const;

export function HealthCard({
  organisation,
  freeBytes,
  lastBackendContact,
  signingState,
}: Overview): VNode {
  return (
    <Card title={messages.health} isFlush>
      <SettingRow label={messages.database}>
        <Status tone="success" label={messages.working} />
      </SettingRow>
      <SettingRow label={messages.fileStorage}>
        {freeBytes === null ? (
          <Status tone="danger" label={messages.notWritable} />
        ) : (
          <Status
            tone={freeBytes < GIGABYTE ? "danger" : "success"}
            label={bindValues(messages.freeSpace, {
              size: Number((freeBytes / GIGABYTE).toFixed(1)),
            })}
          />
        )}
      </SettingRow>
      <SettingRow
        label={messages.signing}
        hint={signingState === "keyUnreadable" ? messages.keyUnreadableHint : undefined}
      >
        <Status {...SIGNING_STATUSES[signingState]} />
      </SettingRow>
      <SettingRow label={messages.gateway}>{GATEWAY_VERSION}</SettingRow>
      <SettingRow
        label={messages.backendVersion}
        hint={organisation.backendReportedAt ? undefined : messages.notReported}
      >
        {organisation.backendVersion}
      </SettingRow>
      <SettingRow label={messages.lastContact}>
        <Time value={lastBackendContact} />
      </SettingRow>
    </Card>
  );
}

export function SecurityCard({ organisation: { isAppLockRequired } }: Overview): VNode {
  return (
    <Card title={messages.security} isFlush>
      <SettingRow label={messages.appLock} hint={messages.appLockHint}>
        {isAppLockRequired ? (
          <Status tone="success" label={messages.required} />
        ) : (
          <Status tone="neutral" label={messages.optional} />
        )}
        <ActionButton
          path="app-lock"
          query={{ required: String(!isAppLockRequired) }}
          label={isAppLockRequired ? messages.stopRequiring : messages.require}
          look="small"
        />
      </SettingRow>
    </Card>
  );
}
