import * as z from "zod";

// The server's content policy forbids `eval`, and the browser logs an error when zod tries it on a busy schema.
z.config({ jitless: true });
