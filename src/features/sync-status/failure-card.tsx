import type { ReactElement } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import type { LinkedEntity } from "@/sync/outbox/item-links";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import { Card } from "@/ui/card";

import { FailedItem, type FailedItemProps } from "./failed-item";

type FailureCardProps = Omit<FailedItemProps, "item"> & { entity: LinkedEntity; rowId: string };

/** The row's oldest failed change, for its detail screen. Renders nothing when there is none. */
export function FailureCard({
  entity,
  rowId,
  ...itemProps
}: FailureCardProps): ReactElement | null {
  const item = useAppSelector((state) => selectFailedItem(state, entity, rowId));
  if (item === undefined) return null;
  return (
    <Card tone="danger">
      <FailedItem key={item.id} item={item} {...itemProps} />
    </Card>
  );
}
