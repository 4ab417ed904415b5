/** Error codes that the client resolves by repeating the request with `crs` or `encoding`. */
export const CRS_REQUIRED_CODE = 'crsRequired';
export const ENCODING_REQUIRED_CODE = 'encodingRequired';
