import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/ApiError.js';
import { MAX_UPLOAD_MEGABYTES } from './media.rules.js';

const parseMultipartBody = multer({
  limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, fields: 4, fieldSize: 1024 },
}).single('file');

function toUploadError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      413,
      'photo_too_large',
      `That photo is over ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`,
      'file',
    );
  }
  return new ApiError(400, 'malformed_request', 'We couldn’t read that upload. Try again.');
}

/** Reads the multipart field `file` into `request.file`. multer's errors carry no HTTP status. */
export const parseUpload: RequestHandler = (request, response, next) =>
  parseMultipartBody(request, response, (error: unknown) =>
    next(error ? toUploadError(error) : undefined),
  );
