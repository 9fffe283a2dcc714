import type { Comment } from "@wiki/contract/comments";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface CommentTables {
  comments: OwnedRow & {
    documentId: string;
    /** Null for a recipient's comment that an import brought back. */
    authorId: string | null;
    authorEmail: SealedOrNull<string>;
    body: Sealed<string>;
    quote: SealedOrNull<string>;
    state: Generated<Comment["state"]>;
    instructedAt: string | null;
    heldByRunId: string | null;
    handledByRunId: string | null;
    outcome: Comment["outcome"];
    reply: SealedOrNull<string>;
  };
}
