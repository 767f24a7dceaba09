// Preloaded into a gateway process: file writes fail with ENOSPC while FULL_DISK_MARKER exists.
const { existsSync } = require("node:fs");
const { open } = require("node:fs/promises");

async function interceptWrites() {
  const handle = await open(__filename);
  const prototype = Object.getPrototypeOf(handle);
  const { appendFile } = prototype;
  prototype.appendFile = function (...args) {
    if (!existsSync(process.env.FULL_DISK_MARKER)) return appendFile.apply(this, args);
    return Promise.reject(Object.assign(new Error("no space left on device"), { code: "ENOSPC" }));
  };
  await handle.close();
}

void interceptWrites();
