import { useRef, useState } from "react";

import { useFileErrorMessage } from "./use-file-error-message";

type ExclusiveTask = {
  /** Ignores the call while another task runs, so a double tap cannot save twice. */
  runTask: (task: () => Promise<void>) => void;
  isRunning: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
};

export function useExclusiveTask(): ExclusiveTask {
  const getFileErrorMessage = useFileErrorMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runTask(task: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    task()
      .catch((error: unknown) => setErrorMessage(getFileErrorMessage(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runTask, isRunning, errorMessage, setErrorMessage };
}
