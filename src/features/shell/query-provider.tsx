import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";

function createQueryClient(): QueryClient {
  // The gateway may be on a network without internet, so only its answer decides what is offline.
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
