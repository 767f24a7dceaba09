import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { goBack } from "@/ui/go-back";

import { TaskDetail } from "./task-detail";

export function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const task = useAppSelector((state) => selectTasks(state).get(id));
  const wasUnsentRef = useRef(false);

  // An unsent task disappears only when the user deletes it, so its screen closes.
  useEffect(() => {
    if (task) wasUnsentRef.current = task.serverId === null;
    else if (wasUnsentRef.current && isFocused) goBack();
  }, [task, isFocused]);

  return <TaskDetail id={id} onClose={goBack} />;
}
