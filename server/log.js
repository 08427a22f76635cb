import pino from 'pino';

const QUOTED_OR_ADDRESS = /".*"|\S+@\S+/gs;

/**
 * The messages of PostgreSQL, SMTP and Node's own errors quote the values that they
 * stumbled on. All of them have a code, so an error with a code is logged by that alone.
 */
function withoutValues(error) {
  const {name, code, table, column, constraint, responseCode, cause} = error;
  const {message = '', stack = ''} = error;
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: name,
    code,
    message: code ? undefined : message.replace(QUOTED_OR_ADDRESS, '…'),
    table,
    column,
    constraint,
    responseCode,
    stack: frames.join('\n'),
    cause: cause ? withoutValues(cause) : undefined,
  };
}

/** A log with nothing personal or secret in it. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      serializers: {
        req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
        res: ({statusCode}) => ({statusCode}),
        err: withoutValues,
      },
      hooks: {
        // Fastify and pino both fall back on an error's message as the line's text.
        logMethod([fields, text, ...rest], write) {
          const error = fields instanceof Error ? fields : fields?.err;
          const isOwn = !error || (text && text !== error.message);
          write.call(this, fields, isOwn ? text : 'Unexpected error', ...rest);
        },
      },
    },
    destination,
  );
