import { execFileSync, spawnSync } from "node:child_process";
import { chmodSync, existsSync, rmSync, statfsSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { findProgram } from "../../scripts/commands.ts";
import { tempFolder } from "./servers.ts";

/**
 * A folder whose room can be taken away and given back: a tmpfs where this user may mount one, and
 * otherwise a limit on the size of the files that the writing processes make. Null with neither.
 */
export function smallDisk() {
  const folder = tempFolder();
  // PostgreSQL runs as another user when the tests run as root.
  chmodSync(folder, 0o755);
  const mayMount = process.env.FAULTS_DISK !== "limit";
  if (mayMount && spawnSync("mount", ["-t", "tmpfs", "-o", "size=512m", "tmpfs", folder]).status === 0) {
    onTestFinished(() => void execFileSync("umount", ["--lazy", folder]));
    return tmpfs(folder);
  }
  return findProgram("prlimit") ? fileSizeLimit(folder) : null;
}

function tmpfs(folder) {
  const filler = join(folder, "filler");
  return {
    kind: "tmpfs",
    folder,
    fill(_, leaveBytes) {
      const { bavail, bsize } = statfsSync(folder);
      try {
        writeFileSync(filler, Buffer.alloc(Math.max(0, bavail * bsize - leaveBytes)));
      } catch (error) {
        // The database took some of the room meanwhile.
        if (error.code !== "ENOSPC") throw error;
      }
    },
    free: () => rmSync(filler),
  };
}

function fileSizeLimit(folder) {
  const limit = (pids, bytes) => {
    for (const pid of pids) {
      // A process may have ended since it was listed. Its limits are set by the user that it runs as.
      const { uid, gid } = statSync(`/proc/${pid}`, { throwIfNoEntry: false }) ?? {};
      const { status, stderr } = spawnSync("prlimit", [`--pid=${pid}`, `--fsize=${bytes}:`], { uid, gid });
      if (status !== 0 && existsSync(`/proc/${pid}`)) throw new Error(String(stderr));
    }
  };
  return { kind: "file-size limit", folder, fill: limit, free: (pids) => limit(pids, "unlimited") };
}
