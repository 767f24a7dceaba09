/** Groups of eight characters let a thumbprint wrap and be compared by eye. */
export function formatThumbprint(thumbprint: string): string {
  return thumbprint.toUpperCase().replace(/(.{8})(?!$)/g, "$1 ");
}
