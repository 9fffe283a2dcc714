import type { ConnectionTerms } from "@wiki/contract/connections";
import type { Consent } from "@wiki/contract/consent";
import type { Sealed } from "./columns.ts";

export interface ClientMetadata {
  name: string;
  redirectUris: string[];
}

/** An authorization request that has passed every check. */
export interface AuthorizationRequest extends Consent {
  clientId: string;
  codeChallenge: string;
  state: string | undefined;
}

export interface OAuthTables {
  oauthClients: {
    id: string;
    metadata: Sealed<ClientMetadata>;
    secretHash: string | null;
    expiresAt: string;
  };
  oauthRequests: { id: string; request: Sealed<AuthorizationRequest>; expiresAt: string };
  oauthCodes: {
    ownerId: string;
    codeHash: string;
    request: Sealed<AuthorizationRequest>;
    terms: Sealed<ConnectionTerms>;
    connectionId: string | null;
    expiresAt: string;
  };
  oauthTokens: {
    ownerId: string;
    tokenHash: string;
    connectionId: string;
    kind: "access" | "refresh";
    clientHash: string;
    rotatedAt: string | null;
    expiresAt: string;
  };
}
