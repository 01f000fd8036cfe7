import { eventHandler } from './handler.ts';

Deno.serve(eventHandler(Deno.env.toObject()));
