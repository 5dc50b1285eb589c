import { createBirpc, type BirpcReturn } from 'birpc';

import { Chunk, type Frame } from './protocol';
import { EngineError, type EngineErrorCode } from '../model/errors';

/** birpc's message: a request has arguments, and a response has a result or an error. */
interface Message {
  a?: unknown[];
  r?: unknown;
  e?: unknown;
}

interface PackedError {
  name: string;
  message: string;
  code?: EngineErrorCode;
  stack?: string;
}

function packError(thrown: unknown): PackedError {
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error(String(thrown));
  return thrown instanceof EngineError ? { name, message, code: thrown.code } : { name, message, stack };
}

function unpackError({ code, ...error }: PackedError): Error {
  return code ? new EngineError(code, error.message) : Object.assign(new Error(), error);
}

/** A chunk can be a result or a last argument. It stays out of the JSON, so that nothing scans its bytes. */
function pack(message: Message): Frame<unknown> {
  const { a: args, r: result, e: error } = message;
  const last = args?.[args.length - 1];
  if (error) return { head: JSON.stringify({ ...message, e: packError(error) }) };
  if (result instanceof Chunk) return { head: JSON.stringify({ ...message, r: null }), body: result.body };
  if (last instanceof Chunk) return { head: JSON.stringify({ ...message, a: args?.slice(0, -1) }), body: last.body };
  return { head: JSON.stringify(message) };
}

function unpack({ head, body }: Frame<unknown>): Message {
  const message = JSON.parse(head) as Message;
  if (message.e) return { ...message, e: unpackError(message.e as PackedError) };
  if (body === undefined) return message;
  return message.a ? { ...message, a: [...message.a, new Chunk(body)] } : { ...message, r: new Chunk(body) };
}

export interface Endpoint<Remote extends object, Body> {
  remote: BirpcReturn<Remote, object>;
  receive(frame: Frame<Body>): void;
}

/** One end of the link between app and worker. Calls have no time limit: the app watches the worker as a whole. */
export function createEndpoint<Remote extends object, Body>(
  functions: object,
  send: (frame: Frame<Body>) => void,
): Endpoint<Remote, Body> {
  let listener: (frame: Frame<Body>) => void;
  const remote = createBirpc<Remote, object>(functions, {
    post: send,
    on: (onFrame) => void (listener = onFrame),
    serialize: pack,
    deserialize: unpack,
    bind: 'functions',
    timeout: -1,
  });
  return { remote, receive: (frame) => listener(frame) };
}
