import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import { Controller, Get, Param, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { Response } from "express";

import { Public } from "../../auth/access.decorators.js";
import { ProblemError } from "../../problems/problem-error.js";

const OWN_FILES = ["tokens.css", "layout.css", "controls.css", "data.css", "logo.svg"];
const FONT_FILES = ["latin", "latin-ext", "cyrillic", "cyrillic-ext"].map(
  (subset) => `inter-${subset}-wght-normal.woff2`,
);

function resolveAssetPath(name: string): string {
  if (OWN_FILES.includes(name)) return fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
  if (FONT_FILES.includes(name))
    return createRequire(import.meta.url).resolve(`@fontsource-variable/inter/files/${name}`);
  throw new ProblemError("not_found", "no such console asset");
}

@Public()
@ApiExcludeController()
@Controller("console/assets")
export class AssetsController {
  @Get(":name")
  async sendAsset(@Param("name") name: string, @Res() response: Response): Promise<void> {
    const content = await readFile(resolveAssetPath(name));
    response.set("Cache-Control", "public, max-age=3600").type(name).send(content);
  }
}
