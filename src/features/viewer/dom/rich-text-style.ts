/** Theme values as plain data, because React context does not cross the WebView bridge. */
export type RichTextTheme = {
  background: string;
  surface: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  fontSize: number;
};

/** One stylesheet for reading and editing, so that a text looks the same in both. */
export function buildRichTextCss(theme: RichTextTheme): string {
  return `
.rich-text {
  box-sizing: border-box; max-width: 640px; margin: 0 auto; padding: 16px; outline: none;
  color: ${theme.textPrimary}; overflow-wrap: break-word; -webkit-text-size-adjust: none;
  font: ${theme.fontSize}px/1.5 system-ui, sans-serif;
}
.rich-text :is(p, ul, ol, blockquote, pre, table) { margin: 0 0 0.75em; }
.rich-text li p { margin: 0 0 0.25em; }
.rich-text p:empty::before { content: "\\200b"; }
.rich-text :is(ul, ol) { padding-left: 1.5em; }
.rich-text :is(h1, h2, h3) { margin: 1em 0 0.5em; font-weight: 600; line-height: 1.25; }
.rich-text > :first-child { margin-top: 0; }
.rich-text h1 { font-size: 1.5em; }
.rich-text h2 { font-size: 1.25em; }
.rich-text h3 { font-size: 1.125em; }
.rich-text a { color: inherit; text-decoration: underline; }
.rich-text img { max-width: 100%; height: auto; }
.rich-text hr { border: 0; border-top: 1px solid ${theme.border}; }
.rich-text pre { padding: 12px; border-radius: 12px; white-space: pre-wrap; background: ${theme.surface}; }
.rich-text blockquote { padding-left: 12px; border-left: 3px solid ${theme.border}; color: ${theme.textSecondary}; }
.rich-text table { border-collapse: collapse; }
.rich-text :is(td, th) { padding: 4px 8px; border: 1px solid ${theme.border}; text-align: left; }`;
}
