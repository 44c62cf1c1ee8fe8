import axios from 'axios';
import { toAppError } from '../src/core/errors/AppError';

/** Calls a `/dev` route of the development server: GET without `body`, POST with it. */
export async function callDevRoute<Result>(
  apiUrl: string,
  path: string,
  body?: object,
): Promise<Result> {
  try {
    return (
      await axios.request<Result>({
        url: `${apiUrl}/dev${path}`,
        method: body ? 'post' : 'get',
        data: body,
      })
    ).data;
  } catch (error) {
    throw toAppError(error);
  }
}
