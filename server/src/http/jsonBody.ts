import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './ApiError';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_NESTING_DEPTH = 32;

const parseJson = promisify(express.json({ limit: MAX_BODY_BYTES }));

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
    throw new ApiError(
      400,
      'body_too_deep',
      `The body nests more than ${MAX_NESTING_DEPTH} levels`,
      'body',
    );
  }
  return request.body;
}
