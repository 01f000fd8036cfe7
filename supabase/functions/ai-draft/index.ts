import { draftHandler } from './handler.ts';

Deno.serve(draftHandler(Deno.env.toObject()));
