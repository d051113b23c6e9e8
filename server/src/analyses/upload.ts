import type { RequestHandler } from 'express';
import multer from 'multer';

import { ApiError } from '../http/api-error.js';

const IMAGE_BYTE_LIMIT = 4 * 1024 * 1024;

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: IMAGE_BYTE_LIMIT - 1, files: 1, fields: 8, fieldSize: 256 },
}).single('image');

function convertUploadError(error: Error): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('payload_too_large', `image must be smaller than ${IMAGE_BYTE_LIMIT} bytes`)
    : new ApiError('invalid_request', `Invalid multipart body: ${error.message}`);
}

/** Reads the `image` part into `request.file`. It is never written to disk. */
export const receiveImageUpload: RequestHandler = (request, response, next) =>
  parseMultipartBody(request, response, (error: unknown) => {
    next(error instanceof Error ? convertUploadError(error) : undefined);
  });
