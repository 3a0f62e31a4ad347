// The server sets both on every request, replacing any value that the client sent.
export const CLIENT_ADDRESS_HEADER = 'x-treadlight-client-address';
export const REQUEST_ID_HEADER = 'x-request-id';
