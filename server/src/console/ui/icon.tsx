import type SampleIcon from "@hugeicons/core-free-icons/Key01Icon";
import { h, type VNode } from "preact";

export type IconShape = typeof SampleIcon;

export function Icon({ shape }: { shape: IconShape }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" fill="none" aria-hidden="true">
      {shape.map(([tag, attributes]) => h(tag, { ...attributes }))}
    </svg>
  );
}
