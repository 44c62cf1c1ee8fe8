import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError } from './ApiError.js';

function toApiError({ code }: NodeJS.ErrnoException): ApiError {
  switch (code) {
    case 'HPE_HEADER_OVERFLOW':
      return new ApiError(431, 'headers_too_large', 'That request’s URL or headers are too long.');
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return new ApiError(408, 'request_timeout', 'That took too long to send. Try again.');
    default:
      return new ApiError(400, 'malformed_request', 'We couldn’t read that request.');
  }
}

/** Answers a request that Node.js refused before Express saw it, so no response object exists. */
export function handleClientError(error: Error, socket: Duplex): void {
  if (socket.writable) {
    const { status, code, message } = toApiError(error);
    const body = JSON.stringify({ code, message });
    const headerLines = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
      'Connection: close',
    ];
    socket.write([...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}
