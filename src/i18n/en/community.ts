export const communityStrings = {
  backend: {
    unreachable: 'No connection to the server. Check your signal, then try again.',
    timeout: 'The server took too long to answer. Try again.',
    malformed: 'The server’s answer could not be read. Try again.',
    unknown: 'Something went wrong. Try again.',
  },
};
