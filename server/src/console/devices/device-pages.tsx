import type { VNode } from "preact";

import type { DeviceSummary } from "../../devices/device-queries.js";
import type { RowPage } from "../http/paging.js";
import { ActionButton, LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, EmptyState, SettingRow, Status } from "../ui/containers.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { PagedList } from "../ui/paged-list.js";
import { type TableColumn, TitleCell } from "../ui/table.js";
import { Time } from "../ui/time.js";
import { messages } from "./devices.messages.js";

const PLATFORM_NAMES = new Map([
  ["ios", "iOS"],
  ["android", "Android"],
]);

function DeviceStatus({ wipedAt, isSignedIn }: DeviceSummary): VNode {
  if (wipedAt) return <Status tone="danger" label={messages.wiped} />;
  return isSignedIn ? (
    <Status tone="success" label={messages.signedIn} />
  ) : (
    <Status tone="neutral" label={messages.signedOut} />
  );
}

function DeviceTitle({ id, model, platform, appVersion }: DeviceSummary): VNode {
  const caption = usePage().t(messages.appVersion, {
    platform: PLATFORM_NAMES.get(platform) ?? platform,
    version: appVersion,
  });
  return <TitleCell title={model || id} caption={caption} path={`devices/${id}`} />;
}

function Owner({ employeeId, employeeName, login }: DeviceSummary): VNode {
  return (
    <TitleCell title={employeeName} caption={login} path={`employees/${employeeId}/profile`} />
  );
}

export const DEVICE_COLUMNS: TableColumn<DeviceSummary>[] = [
  { header: messages.device, render: (device) => <DeviceTitle {...device} /> },
  { header: messages.lastSync, render: ({ lastSyncAt }) => <Time value={lastSyncAt} /> },
  {
    header: messages.providerLicence,
    render: ({ hasProviderLicence }) =>
      hasProviderLicence ? <Status tone="info" label={messages.assigned} /> : "—",
  },
  { header: common.status, render: (device) => <DeviceStatus {...device} /> },
];

const LIST_COLUMNS = DEVICE_COLUMNS.toSpliced(1, 0, {
  header: common.owner,
  render: (device) => <Owner {...device} />,
});

export function DeviceListPage({ list }: { list: RowPage<DeviceSummary> }): VNode {
  const emptyState = (
    <EmptyState title={messages.emptyTitle} hint={messages.emptyHint}>
      <LinkButton path="" label={messages.showSetupCode} />
    </EmptyState>
  );
  return (
    <Layout title={usePage().t(common.devices)}>
      <PagedList
        list={list}
        columns={LIST_COLUMNS}
        searchLabel={messages.search}
        emptyState={emptyState}
      />
    </Layout>
  );
}

export function DevicePage({ device }: { device: DeviceSummary }): VNode {
  const { hasProviderLicence } = device;
  const path = `devices/${device.id}`;
  return (
    <Layout
      title={device.model || device.id}
      subtitle={<DeviceStatus {...device} />}
      backPath="devices"
      isNarrow
    >
      <Card title={messages.details} isFlush>
        <SettingRow label={common.owner}>
          <Owner {...device} />
        </SettingRow>
        <SettingRow label={messages.firstSignIn}>
          <Time value={device.createdAt} />
        </SettingRow>
        <SettingRow label={messages.lastSync}>
          <Time value={device.lastSyncAt} />
        </SettingRow>
        {device.wipedAt && (
          <SettingRow label={messages.wiped}>
            <Time value={device.wipedAt} />
          </SettingRow>
        )}
      </Card>
      {!device.wipedAt && (
        <Card title={messages.access} isFlush>
          <SettingRow label={messages.providerLicence} hint={messages.providerLicenceHint}>
            {hasProviderLicence && <Status tone="info" label={messages.assigned} />}
            <ActionButton
              path={`${path}/provider-licence`}
              query={{ assigned: String(!hasProviderLicence) }}
              label={hasProviderLicence ? messages.release : messages.assign}
              look="small"
            />
          </SettingRow>
          {device.isSignedIn && (
            <SettingRow label={messages.session} hint={messages.sessionHint}>
              <LinkButton path={`${path}/revoke`} label={common.revoke} look="small" />
            </SettingRow>
          )}
          <SettingRow label={messages.data} hint={messages.dataHint}>
            <LinkButton path={`${path}/wipe`} label={messages.wipe} look="danger small" />
          </SettingRow>
        </Card>
      )}
    </Layout>
  );
}
