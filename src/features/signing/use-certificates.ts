import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";

import type { CertStore, CertStoreAccount, SigningCertificate } from "@/platform/cert-store";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectAccount } from "@/sync/session/account-slice";
import type { RootState } from "@/sync/store";
import type { SyncClient } from "@/sync/sync-client";
import { selectCertificates } from "@/sync/views/row-selectors";

export const CERTIFICATES_QUERY_KEY = "certificates";

/** All screens share one store, because it serialises PIN attempts. */
const certStores = new WeakMap<SyncClient, CertStore>();

function selectAccountId(state: RootState): string {
  const account = selectAccount(state);
  return account === null ? "" : `${account.id}/${account.deviceId}`;
}

export function selectHasProviderLicence(state: RootState): boolean {
  return selectAccount(state)?.hasProviderLicence ?? false;
}

function selectCertStoreAccount(state: RootState): CertStoreAccount {
  return {
    accountId: selectAccountId(state),
    hasProviderLicence: selectHasProviderLicence(state),
    syncedCertificates: [...selectCertificates(state).values()],
  };
}

export function useCertStore(): CertStore {
  const client = useSyncClient();
  const adapters = useAdapters();
  const certStore =
    certStores.get(client) ??
    adapters.createCertStore(() => selectCertStoreAccount(client.store.getState()));
  certStores.set(client, certStore);
  return certStore;
}

/** `CertStore.list()`, read again whenever sync changes what it depends on. */
export function useCertificates(): UseQueryResult<SigningCertificate[]> {
  const certStore = useCertStore();
  const accountId = useAppSelector(selectAccountId);
  const hasProviderLicence = useAppSelector(selectHasProviderLicence);
  const syncedCertificates = useAppSelector(selectCertificates);
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  return useQuery({
    queryKey: [
      CERTIFICATES_QUERY_KEY,
      accountId,
      hasProviderLicence,
      [...syncedCertificates.values()],
    ],
    queryFn: () => certStore.list(),
    enabled: isLoaded,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
