import Heading01Icon from "@hugeicons/core-free-icons/Heading01Icon";
import LeftToRightListBulletIcon from "@hugeicons/core-free-icons/LeftToRightListBulletIcon";
import LeftToRightListNumberIcon from "@hugeicons/core-free-icons/LeftToRightListNumberIcon";
import TextBoldIcon from "@hugeicons/core-free-icons/TextBoldIcon";
import TextItalicIcon from "@hugeicons/core-free-icons/TextItalicIcon";
import TextUnderlineIcon from "@hugeicons/core-free-icons/TextUnderlineIcon";
import Undo03Icon from "@hugeicons/core-free-icons/Undo03Icon";
import { type ChainedCommands, type Editor, useEditorState } from "@tiptap/react";
import { createElement, type ReactElement } from "react";

type ToolName = "bold" | "italic" | "underline" | "heading" | "bulletList" | "orderedList" | "undo";

export type ToolbarLabels = Record<ToolName | "toolbar", string>;

type Tool = {
  name: ToolName;
  icon: typeof TextBoldIcon;
  apply: (chain: ChainedCommands) => ChainedCommands;
};

const TOOLS: readonly Tool[] = [
  { name: "bold", icon: TextBoldIcon, apply: (chain) => chain.toggleBold() },
  { name: "italic", icon: TextItalicIcon, apply: (chain) => chain.toggleItalic() },
  { name: "underline", icon: TextUnderlineIcon, apply: (chain) => chain.toggleUnderline() },
  { name: "heading", icon: Heading01Icon, apply: (chain) => chain.toggleHeading({ level: 2 }) },
  {
    name: "bulletList",
    icon: LeftToRightListBulletIcon,
    apply: (chain) => chain.toggleBulletList(),
  },
  {
    name: "orderedList",
    icon: LeftToRightListNumberIcon,
    apply: (chain) => chain.toggleOrderedList(),
  },
  { name: "undo", icon: Undo03Icon, apply: (chain) => chain.undo() },
];

type EditorToolbarProps = { editor: Editor; labels: ToolbarLabels };

/** Lives in the WebView: a native button would take the focus and close the keyboard. */
export function EditorToolbar({ editor, labels }: EditorToolbarProps): ReactElement {
  const activeFlags = useEditorState({
    editor,
    selector: (snapshot) => TOOLS.map((tool) => snapshot.editor.isActive(tool.name)),
  });

  return (
    <div className="editor-toolbar" role="toolbar" aria-label={labels.toolbar}>
      {TOOLS.map((tool, toolIndex) => (
        <button
          key={tool.name}
          type="button"
          aria-label={labels[tool.name]}
          aria-pressed={tool.name === "undo" ? undefined : activeFlags[toolIndex]}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => tool.apply(editor.chain().focus()).run()}
        >
          <svg width={22} height={22} viewBox="0 0 24 24" fill="none" aria-hidden>
            {tool.icon.map(([tag, attributes]) => createElement(tag, attributes))}
          </svg>
        </button>
      ))}
    </div>
  );
}
