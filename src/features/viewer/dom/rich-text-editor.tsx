"use dom";

import { type Editor, EditorContent, useEditor } from "@tiptap/react";
import { StarterKit } from "@tiptap/starter-kit";
import type { DOMProps } from "expo/dom";
import { type ReactElement, useEffect } from "react";

import { hasDroppedMarkup } from "./dropped-markup";
import { EditorToolbar, type ToolbarLabels } from "./editor-toolbar";
import { buildRichTextCss, type RichTextTheme } from "./rich-text-style";

type RichTextEditorProps = {
  label: string;
  toolbarLabels: ToolbarLabels;
  theme: RichTextTheme;
  isEditable: boolean;
  /** Returns the latest text, so a WebView that the system restarts loses no typing. */
  readHtml: () => Promise<string>;
  /** `html` is the loaded text as the editor would save it. */
  onLoad: (html: string, isMarkupDropped: boolean) => void;
  onChange: (html: string) => void;
  onError: (message: string) => void;
  dom?: DOMProps;
};

const EXTENSIONS = [StarterKit.configure({ link: { openOnClick: false }, trailingNode: false })];

function buildEditorCss(theme: RichTextTheme): string {
  return `${buildRichTextCss(theme)}
.editor { position: absolute; inset: 0; display: flex; flex-direction: column; background: ${theme.background}; }
.editor-content { flex: 1; overflow-y: auto; }
.editor-content .rich-text { min-height: 100%; }
.editor-content a { pointer-events: none; }
.editor-toolbar { display: flex; justify-content: safe center; padding: 4px 8px; overflow-x: auto; border-top: 1px solid ${theme.border}; }
.editor-toolbar button { flex: none; display: grid; place-items: center; width: 48px; height: 48px; padding: 0; border: 0; border-radius: 12px; background: none; color: ${theme.textPrimary}; }
.editor-toolbar button:active { background: ${theme.surface}; }
.editor-toolbar button[aria-pressed="true"] { background: ${theme.textPrimary}; color: ${theme.background}; }`;
}

export default function RichTextEditor(props: RichTextEditorProps): ReactElement {
  async function loadContent(createdEditor: Editor): Promise<void> {
    const sourceHtml = await props.readHtml();
    createdEditor
      .chain()
      .setMeta("addToHistory", false)
      .setContent(sourceHtml, { emitUpdate: false })
      .run();
    const html = createdEditor.getHTML();
    props.onLoad(html, hasDroppedMarkup(sourceHtml, html));
  }

  const editor = useEditor({
    extensions: EXTENSIONS,
    editable: props.isEditable,
    editorProps: {
      attributes: {
        class: "rich-text",
        role: "textbox",
        "aria-multiline": "true",
        "aria-label": props.label,
      },
    },
    onCreate: (event) => {
      loadContent(event.editor).catch((error: unknown) => props.onError(String(error)));
    },
    onUpdate: (event) => props.onChange(event.editor.getHTML()),
  });

  useEffect(() => editor.setEditable(props.isEditable, false), [editor, props.isEditable]);

  return (
    <div className="editor">
      <style>{buildEditorCss(props.theme)}</style>
      <EditorContent editor={editor} className="editor-content" />
      {props.isEditable && <EditorToolbar editor={editor} labels={props.toolbarLabels} />}
    </div>
  );
}
