export const people = {
  unknown: "Unknown colleague",
  search: "Name, position or department",
  recent: "Recent",
  everyone: "Everyone",
  noMatches: "Nobody found",
  noMatchesHint: "Check the spelling, or try a surname or a department.",
  emptyHint: "Colleagues appear here after the next sync.",
} as const;
