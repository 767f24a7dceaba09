export function getContentPath(hashSha256: string): string {
  return `content/${hashSha256}`;
}
