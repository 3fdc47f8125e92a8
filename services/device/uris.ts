import { Paths } from 'expo-file-system';

/** iOS moves the app's container on every update, so stored URIs of imported videos are relative to it. */
export const DOCUMENTS_ROOT_URI = 'documents:///';

const FILE_SCHEME = 'file://';

/**
 * Also escapes the characters that `encodeURIComponent` keeps and Android's `MimeTypeMap` rejects. With one of
 * them in its URI, expo-media-library finds no MIME type for a file and cannot save it as a video.
 */
export function encodeFileName(fileName: string): string {
  return encodeURIComponent(fileName).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** react-native-fs takes a `file://` URI for a path, without decoding it. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function isDocumentUri(uri: string): boolean {
  return uri.startsWith(DOCUMENTS_ROOT_URI);
}

/** The form of `uri` that native code opens. */
export function toNativeUri(uri: string): string {
  return isDocumentUri(uri) ? Paths.document.uri + uri.slice(DOCUMENTS_ROOT_URI.length) : uri;
}

/** The form of `uri` that stays valid across updates, however native code escaped it. */
export function toStableUri(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) return uri;
  // On iOS, /var is a symbolic link to /private/var, and URIs arrive in both forms.
  const [path, documentsPath] = [uri, Paths.document.uri].map((fileUri) =>
    toPath(fileUri).replace(/^\/private\//, '/'),
  );
  if (!path.startsWith(documentsPath)) return uri;
  const segments = path.slice(documentsPath.length).split('/');
  return DOCUMENTS_ROOT_URI + segments.map(encodeFileName).join('/');
}
