import type { Comment } from "@wiki/contract/comments";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface CommentTables {
  comments: OwnedRow & {
    documentId: string;
    authorId: string;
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
