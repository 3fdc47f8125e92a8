import { CodedError, FileError, type ErrorCode, type FileErrorCode } from '@/lib/errors';
import { isErrorCode } from '@/lib/errorText';

const FILE_ERROR_CODES: readonly ErrorCode[] = [
  'file_not_found',
  'permission_denied',
  'cloud_only',
  'insufficient_storage',
  'io_failure',
] satisfies FileErrorCode[];

function isFileErrorCode(code: ErrorCode): code is FileErrorCode {
  return FILE_ERROR_CODES.includes(code);
}

/** Keeps the code of a rejection from our native module. Every other failure gets `fallbackCode`. */
export function toCodedError(error: unknown, fallbackCode: ErrorCode): CodedError {
  if (error instanceof CodedError) return error as CodedError;
  const { code: nativeCode, message = String(error) }: { code?: unknown; message?: string } = Object(error);
  const code = isErrorCode(nativeCode) ? nativeCode : fallbackCode;
  return isFileErrorCode(code)
    ? new FileError(code, message, { cause: error })
    : new CodedError(code, message, { cause: error });
}

/** Runs a native call. What it throws, synchronously or not, becomes a `CodedError` rejection. */
export async function callNative<Result>(
  fallbackCode: ErrorCode,
  call: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toCodedError(error, fallbackCode);
  }
}

/** For an effect that the app works without, such as a haptic on a phone that lacks it. */
export function ignoreFailure(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}
