import { problemText, sizeText, type Problem, type ProblemCode } from '@workplace/domain/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StoreUnavailable } from '../db/store';

/** An answer that is the caller's to act on. Thrown inside a write, it undoes the write. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(
    readonly status: number,
    code: ProblemCode,
    detail: Omit<Problem, 'code'> = {},
  ) {
    const problem = { ...detail, code };
    super(problemText(problem));
    this.problem = problem;
  }
}

/** Another person's record gets the same answer as one that does not exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal(404, 'not_found');
  return row;
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StoreUnavailable) return new Refusal(503, 'unavailable');
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal(413, 'too_large', { params: { limit: sizeText(request.routeOptions.bodyLimit) } });
  return status < 500 ? new Refusal(400, 'malformed') : new Refusal(500, 'server_error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, problem, message } = toRefusal(error, request);
  // Only the stack: a database error's other fields can quote the row.
  if (status >= 500) request.log.error({ stack: error.stack }, 'request failed');
  const named = status === 400 && problem.field ? `${problem.field}: ${message}` : message;
  void reply.code(status).send({ ...problem, message: named });
}
