export default {
  errors: {
    not_found: 'This could not be found. It may have been removed.',
    invalid: 'Please check what you entered.',
    malformed: 'The request could not be read.',
    too_large: 'The request is too large.',
    unsupported_type: 'This type of content is not accepted.',
    too_many_tries: 'Too many tries. Please wait {{minutes}} min and try again.',
    link_expired: 'This link has expired. Please open the file again.',
    https_required: 'This server can only be used over HTTPS.',
    storage_full: 'The server has run out of space, so this was not saved. Please try again later.',
    database_unavailable: 'The server cannot reach its records just now. Please try again shortly.',
    server_error: 'Something went wrong on the server. Please try again.',
  },
};
