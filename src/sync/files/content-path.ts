export const CONTENT_DIRECTORY = "content";

export function getContentPath(hashSha256: string): string {
  return `${CONTENT_DIRECTORY}/${hashSha256}`;
}
